/**
 * Returns the visible texts that are cut off, or that wrap inside a word or an amount. It runs in
 * the page, so it cannot refer to anything outside its own body.
 */
export function listClippedTexts(): string[] {
  const tolerancePx = 1;
  // A no-break space, as in an amount, does not end a word.
  const wordPattern = /[^ \n/-]+/g;

  function isVisible(element: Element): boolean {
    return element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  }

  function isCutOff(rect: DOMRect, element: Element | null): boolean {
    if (!element) {
      return false;
    }
    if (['auto', 'scroll'].includes(getComputedStyle(element).overflowX)) {
      return false;
    }
    const {left, right} = element.getBoundingClientRect();
    const isOutside = rect.left < left - tolerancePx || rect.right > right + tolerancePx;
    // An element with "display: contents" has no width.
    return (right > left && isOutside) || isCutOff(rect, element.parentElement);
  }

  function hasClippedWord(node: Text): boolean {
    return [...node.data.matchAll(wordPattern)].some(({0: word, index}) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()];
      return rects.some(rect => rect.top !== rects[0].top || isCutOff(rect, node.parentElement));
    });
  }

  function hasClippedText(element: Element): boolean {
    const textNodes = [...element.childNodes].filter(node => node instanceof Text);
    const hiddenHeight = element.scrollHeight - element.clientHeight;
    const hasHiddenLine = hiddenHeight > parseFloat(getComputedStyle(element).fontSize) / 2;
    return textNodes.some(node => hasHiddenLine || hasClippedWord(node));
  }

  const texts = [...document.querySelectorAll('#root *')]
    .filter(element => isVisible(element) && hasClippedText(element))
    .map(element => element.textContent ?? '');
  const inputValues = [...document.querySelectorAll('input')]
    .filter(input => isVisible(input) && input.scrollWidth > input.clientWidth + tolerancePx)
    .map(input => input.value);
  return [...texts, ...inputValues];
}
