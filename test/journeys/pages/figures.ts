/** Returns each number inside `locator` that is broken across lines. */
export function findWrappedNumbers(locator) {
  return locator.evaluate((element) => {
    const wrappedNumbers = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of node.data.matchAll(/\d[\d.,]+/g)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        if (range.getClientRects().length > 1) wrappedNumbers.push(match[0]);
      }
    }
    return wrappedNumbers;
  });
}
