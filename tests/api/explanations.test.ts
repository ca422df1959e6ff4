import { parseBuffer } from 'music-metadata';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { addChild, fixture, newFamily, newId, tally, times } from '../support/api';
import { picture, smallJpeg } from '../support/photos';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const download = async (who, path) => Buffer.from(await (await who.get(path)).response.arrayBuffer());

async function familyWithPurchase() {
  const family = await newFamily(server, { childCents: 5000 });
  const purchase = await family.child.buy(800);
  return { ...family, purchase, entries: await family.child.entries() };
}

test('an explanation clears the badge once, however often it is replaced or the purchase reversed', async () => {
  const { child, purchase, entries } = await familyWithPurchase();
  await child.buy(100);
  const older = { id: newId(), text: 'Pão' };
  await child.explain(entries[0].id, older);
  await child.explain(entries[0].id, { text: 'Pão de queijo' });
  await purchase.reverse();

  expect((await child.explain(entries[0].id, older)).justification.text).toBe('Pão de queijo');
  expect((await child.state()).unexplainedCount).toBe(1);
});

test("an explanation needs content, a purchase and the child's own file of the right kind", async () => {
  const { guardian, child, entries } = await familyWithPurchase();
  const own = await child.upload(await smallJpeg());
  const siblings = await (await addChild(server, guardian)).upload(await smallJpeg());
  const replies = [
    await child.explain(entries[0].id, { text: '  ' }),
    await child.explain(entries[1].id, { text: 'Mesada' }),
    await child.explain(entries[0].id, { audioPath: own.path }),
    await child.explain(entries[0].id, { photoPath: siblings.path }),
  ];

  expect(replies.map(({ outcome }) => outcome)).toEqual([
    'invalid_input',
    'invalid_input',
    'invalid_input',
    'not_found',
  ]);
  expect(await child.entries()).toEqual(entries);
});

test('a replaced file goes at once, and one attached to nothing after a week', async () => {
  const { child, entries } = await familyWithPurchase();
  const [replaced, kept, loose] = await times(3, async () => (await child.upload(await smallJpeg())).path);
  await child.explain(entries[0].id, { photoPath: replaced });
  await times(2, () => child.explain(entries[0].id, { photoPath: kept }));
  const statusesAfterDays = async (days) => {
    server.clock.advanceMinutes(days * 24 * 60);
    await server.services.dueWork.catchUp();
    return Promise.all([replaced, kept, loose].map(async (path) => (await child.get(path)).http));
  };

  expect(await statusesAfterDays(6)).toEqual([404, 200, 200]);
  expect(await statusesAfterDays(2)).toEqual([404, 200, 404]);
});

test.each(['jpeg', 'png', 'webp'])(
  'a %s photo comes back upright, at 1600 px and without its location',
  async (format) => {
    const { guardian, child } = await newFamily(server);
    const sideways = picture(3200, 1600)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } });
    const { path } = await child.upload(await sideways.toFormat(format).toBuffer());
    const { width, height, exif } = await sharp(await download(guardian, path)).metadata();
    expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
  },
);

test.each(['iphone.m4a', 'android.mp4'])('%s loses its tags and keeps its sound', async (name) => {
  const { guardian, child } = await newFamily(server);
  const served = await download(guardian, (await child.upload(fixture(name))).path);
  expect([fixture(name).includes('Rua das Flores'), served.includes('Rua das Flores')]).toEqual([
    true,
    false,
  ]);
  expect((await parseBuffer(served, 'audio/mp4')).format).toMatchObject({
    codec: 'MPEG-4/AAC',
    duration: expect.closeTo(2, 0),
  });
});

test.each([
  ['a clip within the second of grace', () => fixture('60.5-seconds.m4a'), 'ok'],
  ['a clip of 62 seconds', () => fixture('62-seconds.m4a'), 'audio_too_long'],
  ['a clip with no sound', () => fixture('empty.m4a'), 'unsupported_media'],
  ['a clip cut short', () => fixture('iphone.m4a').subarray(0, 2000), 'unsupported_media'],
  [
    'a clip padded with a million empty boxes',
    () => Buffer.concat([fixture('iphone.m4a'), Buffer.alloc(8e6, '\0\0\0\x08free')]),
    'unsupported_media',
  ],
  ['a photo 30,000 pixels wide', () => picture(30_000, 2).png().toBuffer(), 'too_large'],
  ['a film', () => fixture('film.mp4'), 'unsupported_media'],
  ['an empty file', () => Buffer.alloc(0), 'unsupported_media'],
  [
    'an SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'unsupported_media',
  ],
  ['a photo cut short', async () => (await smallJpeg()).subarray(0, 200), 'unsupported_media'],
  ['a photo of 51 megapixels', () => picture(8500, 6000).jpeg().toBuffer(), 'too_large'],
  ['a file above 10 MB', () => Buffer.alloc(10 * 1024 * 1024 + 1), 'too_large'],
])('%s is judged by its content', async (_what, make, outcome) => {
  const { child } = await newFamily(server);
  expect((await child.upload(await make())).outcome).toBe(outcome);
});

test('a clip is served in ranges', async () => {
  const { guardian, child } = await newFamily(server);
  const { path } = await child.upload(fixture('iphone.m4a'));
  const whole = await download(guardian, path);
  const asking = (range) => guardian.with({ headers: { range } });

  expect((await asking('bytes=10-19').get(path)).response.headers.get('content-range')).toBe(
    `bytes 10-19/${whole.length}`,
  );
  expect(await download(asking('bytes=-100'), path)).toEqual(whole.subarray(-100));
  expect([
    (await asking('bytes=0-1').get(path)).http,
    (await asking('bytes=999999-').get(path)).http,
  ]).toEqual([206, 416]);
});

test('a child gets 100 uploads a day, and a retry is not one of them', async () => {
  const { child } = await newFamily(server);
  const [photo, id] = [await smallJpeg(), newId()];
  expect(tally(await times(3, () => child.upload(photo, id)))).toEqual({ ok: 3 });
  expect((await child.upload(fixture('iphone.m4a'), id)).outcome).toBe('id_reused');
  expect(tally(await times(100, () => child.upload(photo)))).toEqual({ ok: 99, rate_limited: 1 });
  expect((await child.upload(photo, id)).outcome).toBe('ok');
});

test('a picture alone explains a purchase', async () => {
  const { child } = await familyWithPurchase();
  const [{ id }] = await child.entries();
  expect((await child.explain(id, { picture: 'snack' })).justification).toMatchObject({
    picture: 'snack',
    text: null,
  });
  expect((await child.state()).unexplainedCount).toBe(0);
});

test('removing an explanation erases its photo and asks again, and late retries change nothing', async () => {
  const { child } = await familyWithPurchase();
  const [{ id: targetId }] = await child.entries();
  const mistaken = { id: newId(), photoPath: (await child.upload(await smallJpeg())).path };
  const remove = async (id) =>
    (await child.post('/justifications/remove', { id, targetType: 'entry', targetId })).http;
  const removalId = newId();
  await child.explain(targetId, mistaken);

  expect([await remove(removalId), await remove(newId())]).toEqual([204, 204]);
  expect((await child.explain(targetId, mistaken)).justification).toBeNull();
  expect([(await child.state()).unexplainedCount, (await child.get(mistaken.photoPath)).http]).toEqual([
    1, 404,
  ]);

  await child.explain(targetId, { text: 'Pão' });
  await remove(removalId);
  expect((await child.entries())[0].justification.text).toBe('Pão');
});
