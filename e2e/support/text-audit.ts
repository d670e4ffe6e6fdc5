/** Runs in the page. Lists visible text that is clipped, broken inside a word or untranslated. */
export function findTextProblems(): string[] {
  const problems: string[] = [];

  function getLineBoxes(node: Node, start: number, end: number) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function isClipped(element: Element, box: DOMRect): boolean {
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowY } = getComputedStyle(ancestor);
      if (overflowY === 'auto') return box.left < -1 || box.right > innerWidth + 1;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = box.left < bounds.left - 1 || box.right > bounds.right + 1;
      const isCutOff = overflowY === 'hidden' && box.bottom > bounds.bottom + 1;
      if (isCutOff || (isOutside && (ancestor === element || overflowY === 'hidden'))) return true;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const text = node.textContent ?? '';
    const isInCoveredScreen = element?.parentElement?.closest('[aria-hidden=true]');
    if (!element?.checkVisibility() || isInCoveredScreen) continue;

    if (/^[a-z]\w*(\.\w+)+$|\{\{|undefined|NaN/.test(text)) problems.push(`Untranslated: ${text}`);
    if (getComputedStyle(element).textOverflow === 'ellipsis') problems.push(`Ellipsis: ${text}`);
    for (const { 0: run, index } of text.matchAll(/\S+/g)) {
      if (getLineBoxes(node, index, index + run.length).some((box) => isClipped(element, box)))
        problems.push(`Clipped: ${text}`);
    }
    for (const { 0: word, index } of text.matchAll(/[A-Za-z]+|[가-힣]+/g)) {
      const lineTops = new Set(
        getLineBoxes(node, index, index + word.length).map((box) => Math.round(box.top)),
      );
      if (lineTops.size > 1) problems.push(`Broken word "${word}": ${text}`);
    }
  }
  return problems;
}
