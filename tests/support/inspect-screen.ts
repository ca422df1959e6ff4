import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Runs in the page. Finds words that leave the screen or are broken across lines. */
function findCutWords() {
  const cut = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement.checkVisibility() || node.parentElement.closest('[aria-hidden=true]')) continue;
    // A long name in a chip ends in an ellipsis on purpose. An amount never may.
    if (getComputedStyle(node.parentElement).whiteSpace === 'nowrap' && !/\d/.test(node.data)) continue;
    for (const { 0: word, index } of node.data.matchAll(/[^ \n-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      const broken = word.length < 20 && new Set(boxes.map(({ top }) => top)).size > 1;
      if (broken || boxes.some(({ left, right }) => left < 0 || right > innerWidth)) cut.push(word);
    }
  }
  return cut;
}

/** What is wrong with the screen on show: serious findings of axe, and cut words. */
export async function inspectScreen(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`),
    ...(await page.evaluate(findCutWords)).map((word) => `cut: ${word}`),
  ];
}
