body {
  margin: 0;
  background: #e9e6e3;
  color: #171717;
  font: 14px/1.4 system-ui, sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}

iframe {
  flex: none;
  border: 8px solid #171717;
  border-radius: 24px;
  background: #fff;
}

aside {
  width: 320px;
}

h1 {
  margin: 0;
  font-size: 18px;
}

h2 {
  margin: 16px 0 6px;
  color: #525252;
  font-size: 12px;
  text-transform: uppercase;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 4px 0;
}

button,
select {
  padding: 5px 10px;
  border: 1px solid #8a8a8a;
  border-radius: 6px;
  background: #fff;
  color: inherit;
  font: inherit;
}

button {
  margin: 0 6px 6px 0;
  cursor: pointer;
}

pre {
  max-height: 180px;
  margin: 0;
  overflow: auto;
  font-size: 12px;
  white-space: pre-wrap;
}

/* In a window as narrow as a phone, the app fills it and the panel is below. */
@media (max-width: 480px) {
  #root {
    padding: 0;
  }

  iframe {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
