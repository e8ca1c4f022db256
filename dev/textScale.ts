// Browsers have no system text size, so the preview applies one to the rendered page.

interface Fiber {
  return: Fiber | null;
  memoizedProps?: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/** react-native-web drops both scaling props, so they are read from the element's owners. */
function getMaxFontScale(element: Element): number {
  const [, fiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  for (let owner: Fiber | null = fiber; owner; owner = owner.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      owner.memoizedProps ?? {};
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  return Infinity;
}

function makeStyleRulesScalable() {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        style.setProperty(property, `calc(${value} * var(--font-scale, 1))`);
      }
    }
  }
}

export function applyTextScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  makeStyleRulesScalable();
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[dir], input, textarea')
      .forEach(element => {
        if (!scaledElements.has(element)) {
          scaledElements.add(element);
          const scale = Math.min(fontScale, getMaxFontScale(element));
          element.style.setProperty('--font-scale', String(scale));
        }
      });
  }).observe(document.body, { childList: true, subtree: true });
}
