// These functions run in the page, so each is self-contained. Each returns a list of defects.

export async function listAxeViolations() {
  const { violations } = await window.axe.run(document.querySelector('[aria-modal]') ?? document, {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    // Chromium makes a scroll view with no controls a tab stop by itself; see keyboard.test.ts.
    rules: { 'scrollable-region-focusable': { enabled: false } },
    resultTypes: ['violations'],
    selectors: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
  );
}

export function listLayoutDefects() {
  const MIN_SCROLL_HEIGHT_RATIO = 1 / 3;
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter((element) => element.checkVisibility());
  const textNodes = elements
    .filter((element) => element.tagName !== 'TEXTAREA')
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && /\w/.test(node.data));
  const range = document.createRange();

  /** Compares `node` with each of its ancestors, up to the one that scrolls along this axis. */
  function isOverflowing(node, overflowProperty, startEdge, endEdge) {
    range.selectNode(node);
    const textBox = range.getBoundingClientRect();
    for (let parent = node.parentElement; parent !== root; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      if (style[overflowProperty] === 'auto') {
        return false;
      }
      // A space at the end of a line hangs outside of the text's own box.
      const tolerance = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
      const overflow = Math.max(
        box[startEdge] - textBox[startEdge],
        textBox[endEdge] - box[endEdge]
      );
      if (style.display !== 'contents' && overflow > tolerance) {
        return true;
      }
    }
    return false;
  }

  /** Skips e-mail addresses and words of over 14 letters, which can be wider than the screen. */
  function listBrokenWords(node) {
    return [...node.data.matchAll(/(?<=^|\s)\p{L}{2,14}(?=[,.:?]?(\s|$))/gu)]
      .filter((match) => {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return (
          new Set(
            [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)
          ).size > 1
        );
      })
      .map(([word]) => word);
  }

  const scrollViews = elements.filter(
    (element) => element.tagName === 'DIV' && getComputedStyle(element).overflowY === 'auto'
  );
  const [mainScrollView] = scrollViews;
  const isCramped =
    mainScrollView.clientHeight <
    Math.min(mainScrollView.scrollHeight, innerHeight * MIN_SCROLL_HEIGHT_RATIO);
  return [
    ...textNodes
      .filter(
        (node) =>
          isOverflowing(node, 'overflowX', 'left', 'right') ||
          isOverflowing(node, 'overflowY', 'top', 'bottom')
      )
      .map((node) => `"${node.data}" overflows its container`),
    ...textNodes.flatMap(listBrokenWords).map((word) => `"${word}" breaks across lines`),
    ...(isCramped ? [`the scroll view is only ${mainScrollView.clientHeight} pt high`] : []),
  ];
}

export function listTabOrderDefects() {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const controls = [...root.querySelectorAll('button, input, textarea, [aria-checked]')].filter(
    (control) => control.checkVisibility() && !control.disabled
  );
  const findScrollView = (element) =>
    element === root || getComputedStyle(element).overflowY === 'auto'
      ? element
      : findScrollView(element.parentElement);

  function isBeforeInLayout(control, previousControl) {
    if (findScrollView(control.parentElement) !== findScrollView(previousControl.parentElement)) {
      return false;
    }
    const box = control.getBoundingClientRect();
    const previousBox = previousControl.getBoundingClientRect();
    return (
      box.bottom <= previousBox.top ||
      (box.top < previousBox.bottom && box.right <= previousBox.left)
    );
  }

  return controls.flatMap((control, index) => {
    if (control.tabIndex !== 0) {
      return `"${control.ariaLabel}" has tabIndex ${control.tabIndex}`;
    }
    return index > 0 && isBeforeInLayout(control, controls[index - 1])
      ? `"${control.ariaLabel}" is out of layout order`
      : [];
  });
}
