import { expect } from '@playwright/test';

/** Runs in the page. Blanks every text that has a letter, and leaves the numerals on notes and the icons. */
function hideWords() {
  globalThis.patacaHeard = [];
  new MutationObserver(() => {
    const walker = document.createTreeWalker(document.body ?? document, NodeFilter.SHOW_TEXT);
    while (walker.nextNode())
      if (/\p{L}/u.test(walker.currentNode.data))
        walker.currentNode.parentElement.style.visibility = 'hidden';
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** Options for a phone on which no word can be seen, and whose voice is written down. */
export const WITHOUT_WORDS = { locale: 'pt-BR', before: (page) => page.addInitScript(hideWords) };

export const allHeard = ({ page }) => page.evaluate(() => globalThis.patacaHeard);
export const heard = (phone) => expect.poll(async () => (await allHeard(phone)).at(-1));
export const picture = ({ page }, name) =>
  page.getByTestId(`picture-${name}`).filter({ visible: true }).last();
export const tapPicture = ({ page }, name) =>
  page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('tab'))
    .filter({ has: page.getByTestId(`picture-${name}`) })
    .last()
    .click();
