@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone has overlay scroll bars, and its text fields draw their own focus state. */
* {
  scrollbar-width: none;
}

#root input,
textarea,
[aria-modal] input,
[aria-modal] :not([role]):focus {
  outline: none;
}

/* A covered screen keeps its layout on a phone. Without one, a virtualized list would render every row. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
