/**
 * A browser scrolls an `overflow: hidden` element to reveal a focused input, which displaces a
 * sheet that is still opening. A native view never scrolls.
 */
export function lockClippedViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
