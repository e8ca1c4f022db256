/**
 * On a phone a covered screen cannot take focus. In a browser the navigators
 * only mark it `aria-hidden`, so the preview also makes it inert.
 */
export function makeCoveredScreensInert(): void {
  new MutationObserver(mutations => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) {
        target.inert = target.getAttribute('aria-hidden') === 'true';
      }
    }
  }).observe(document.body, {
    attributeFilter: ['aria-hidden'],
    subtree: true,
  });
}
