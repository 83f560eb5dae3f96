/** Lists the texts of the top screen or sheet that are truncated, off screen or broken inside a word. */
export function listClippedTexts(page) {
  return page.evaluate(() => {
    function hasBrokenWord(textNode) {
      return [...textNode.data.matchAll(/(?<!\S)[\p{Script=Latin}\d.,]{2,22}(?!\S)/gu)].some(
        (word) => {
          const range = new Range();
          range.setStart(textNode, word.index);
          range.setEnd(textNode, word.index + word[0].length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        },
      );
    }

    const isInHorizontalScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement));

    function isClipped(element) {
      const { left, right } = element.getBoundingClientRect();
      const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
      return (
        element.scrollWidth > element.clientWidth + 1 ||
        ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element)) ||
        textNodes.some(hasBrokenWord)
      );
    }

    const container = document.querySelector('[aria-modal]') ?? document;
    const texts = [...container.querySelectorAll('div[dir], h1[dir], input')]
      .filter(
        (element) =>
          element.checkVisibility({ opacityProperty: true }) &&
          !element.closest('[aria-hidden=true]'),
      )
      .filter(isClipped)
      .map((element) => element.value ?? element.textContent);
    return [...new Set(texts)];
  });
}

/** Imitates the phone's font size setting on the current elements. Returns a function that undoes it. */
export async function scaleFonts(page, fontScale) {
  const animations = await page.evaluateHandle((scale) => {
    const scaleLength = (length) =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    const keyframesByElement = [...document.querySelectorAll('[dir], span')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [element, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
    });
    // An animation overrides React's inline styles without modifying them.
    return keyframesByElement.map(([element, keyframe]) =>
      element.animate(keyframe, { fill: 'forwards' }),
    );
  }, fontScale);
  return () => animations.evaluate((items) => items.forEach((animation) => animation.cancel()));
}
