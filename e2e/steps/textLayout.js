/**
 * Returns the visible amounts and email addresses that are cut off, or that continue on another line in the middle of
 * a number or word. An address may break at a zero-width space.
 */
export function findBrokenValues(page) {
  return page.evaluate(() => {
    const VALUE_PATTERN = /\d[\d.,]{4,}|[^\s\u200b]+(?=\S*@)|(?<=@\S*)[^\s\u200b]+|@[^\s\u200b]+/g;

    function isBroken(node, match) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rectangles = [...range.getClientRects()];
      const { right } = node.parentElement.closest('div, h1').getBoundingClientRect();
      const isWrapped = new Set(rectangles.map(({ top }) => top)).size > 1;
      return isWrapped || rectangles.some((rectangle) => rectangle.right > Math.min(right, innerWidth) + 1);
    }

    const brokenValues = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement.checkVisibility()) continue;
      const matches = [...node.data.matchAll(VALUE_PATTERN)];
      if (matches.some((match) => isBroken(node, match))) brokenValues.push(node.data);
    }
    return brokenValues;
  });
}
