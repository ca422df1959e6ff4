import { expect } from '@playwright/test';

import { inspectScreen } from './inspect-screen';
import { test } from './phones';

/** Two opposite looks by default. With EVERY_LOOK set, all eight. */
const LOOKS = ['pt-BR', 'en-GB']
  .flatMap((locale) =>
    ['dark', 'light'].flatMap((colorScheme) =>
      [320, 390].map((width) => ({
        locale,
        colorScheme,
        viewport: { width, height: width === 320 ? 568 : 844 },
      })),
    ),
  )
  .filter((_look, index, all) => process.env.EVERY_LOOK || index === 0 || index === all.length - 1);

/** Pictures of each screen land in test-results. */
export function inspector(testInfo) {
  let count = 0;
  async function inspect({ page }, name, { loading = false } = {}) {
    if (!loading)
      await expect(
        page.getByRole('progressbar', { name: /Loading|Carregando/ }).first(),
      ).not.toBeInViewport();
    await page.screenshot({
      path: testInfo.outputPath(
        `${String(++count).padStart(2, '0')}-${name.replace(/[\da-f-]{36}|\W/g, '')}.png`,
      ),
    });
    expect.soft(await inspectScreen(page), name).toEqual([]);
  }
  async function visit(phone, paths) {
    for (const path of paths) {
      await phone.launch(path);
      await expect(phone.button(/Forgot PIN|Esqueci o PIN/)).toBeHidden();
      await inspect(phone, path);
    }
  }
  return { inspect, visit };
}

/** Declares the tests once for each look. `options` are those of its phones. */
export function inEachLook(declareTests) {
  for (const look of LOOKS) {
    const options = { ...look, reducedMotion: 'reduce' };
    const narrow = look.viewport.width === 320;
    test.describe(`in ${look.locale}, ${look.colorScheme}, ${look.viewport.width} wide, nothing is cut off or inaccessible`, () => {
      test.slow();
      declareTests({ options, narrow });
    });
  }
}
