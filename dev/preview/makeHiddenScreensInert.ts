const FOCUSABLE_SELECTOR = '[tabindex="0"], input, textarea';

/**
 * A browser's Tab key reaches the controls of a covered screen or an unselected tab, which a
 * phone does not let the user reach.
 */
export function makeHiddenScreensInert(): void {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) {
        target.inert =
          target.ariaHidden === 'true' && target.querySelector(FOCUSABLE_SELECTOR) !== null;
      }
    }
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
