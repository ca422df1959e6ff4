import { expect, test } from 'vitest';

import { createNarrator } from '@/device/narrator';

const settled = () => new Promise(setImmediate);

function narratorWith({ screenReader = false } = {}) {
  const sounding = new Set();
  const narrator = createNarrator({
    isScreenReaderOn: async () => screenReader,
    speak: (text, _, stop) =>
      new Promise((resolve) => {
        sounding.add(text);
        stop.addEventListener('abort', () => sounding.delete(text) && resolve());
      }),
  });
  return { ...narrator, heard: () => settled().then(() => [...sounding]) };
}

test('a new utterance cuts off the last, whose own stop then does nothing', async () => {
  const { say, heard } = narratorWith();
  const first = say('Você tem R$ 2', 'pt');
  expect(await heard()).toEqual(['Você tem dois reais']);
  say('Lanche', 'pt');
  await first.ended;
  first.stop();
  expect(await heard()).toEqual(['Lanche']);
});

test('what was hushed before it began is never said', async () => {
  const { say, hush, heard } = narratorWith();
  say('Você tem R$ 2', 'pt');
  hush();
  expect(await heard()).toEqual([]);
});

test('nothing is said over a screen reader', async () => {
  const { say, heard } = narratorWith({ screenReader: true });
  await say('Lanche', 'pt').ended;
  expect(await heard()).toEqual([]);
});

test('nothing is said, or kept for later, until every other sound has ended', async () => {
  const { say, keepQuiet, heard } = narratorWith();
  say('Lanche', 'pt');
  await heard();
  const [endRecording, endClip] = [keepQuiet(), keepQuiet()];
  expect(await heard()).toEqual([]);
  endClip();
  say('Livro', 'pt');
  endRecording();
  expect(await heard()).toEqual([]);
  say('Doce', 'pt');
  expect(await heard()).toEqual(['Doce']);
});
