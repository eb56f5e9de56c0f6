/**
 * A browser scrolls even an `overflow: hidden` view to reveal a focused field, which displaces a
 * sheet that is still sliding in. A phone only clips such a view.
 */
export function preventClippedViewScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );
}
