import { readFileSync } from 'node:fs';

import { describe, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';

import { newFamilyPhone } from './support/family';
import { keys, sees, tap, until } from './support/screen';

const audio = jest.requireMock('expo-audio');
const CLIP = readFileSync('tests/fixtures/iphone.m4a');

async function opened(role, path) {
  const phone = await newFamilyPhone(role);
  phone.launch(path);
  await phone.typePin();
  return phone;
}

async function speak() {
  const recorder = audio.useAudioRecorder();
  const file = new File(Paths.cache, 'recording.m4a');
  file.write(new Uint8Array(CLIP));
  recorder.uri = file.uri;
  recorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 2_000, metering: -20 });
  await tap('Speak');
  await sees('0:02');
  await tap('Stop recording');
  return file;
}

const WAYS_BACK = [
  ['resumed', (phone) => phone.resumeAfter(300)],
  [
    'killed',
    (phone, path) => {
      phone.kill();
      phone.launch(path);
    },
  ],
];

describe.each(WAYS_BACK)('an app that is suspended and later %s', (_how, comeBack) => {
  test.each([
    { call: 'post /uploads', reachesServer: false },
    { call: 'post /requests', reachesServer: true },
  ])('sends a spoken request once, when $call was in flight', async (stall) => {
    const phone = await opened('child', '/ask');
    await tap('R$10');
    await tap('Snack');
    const recording = await speak();
    await phone.suspendDuring(stall, () => tap('Send request'));
    // The system may empty the cache of an app that is not running.
    if (recording.exists) recording.delete();

    await comeBack(phone, '/requests');
    await phone.typePin();
    await sees('Waiting for an answer');
    await until(async () => expect(await phone.files.keptNames()).toEqual([]));
    const { requests } = await phone.onServer('/requests');
    expect(requests).toMatchObject([{ amountCents: 1_000, status: 'pending' }]);
    expect(await phone.download(requests[0].justification.audioPath)).toHaveLength(CLIP.length);
    expect(phone.reportCrash).not.toHaveBeenCalled();
  });

  test('shows the receipt of a transfer whose reply it missed, and sends it once', async () => {
    const phone = await opened('guardian', '/send');
    await tap('R$50');
    await tap('Confirm');
    await sees('Send R$50.00 to Luna?');
    await phone.suspendDuring({ call: 'post /transfers', reachesServer: true }, phone.typePin);

    await comeBack(phone, '/');
    await sees('Enter your PIN');
    expect(screen.queryByText(/R\$/)).toBeNull();
    await phone.typePin();
    await sees('Money sent');
    const { entries } = await phone.onServer(`/statement?childId=${phone.childId}`);
    expect(entries.map(({ amountCents }) => amountCents)).toEqual([5_000, 4_150]);
    expect(phone.reportCrash).not.toHaveBeenCalled();
  });

  test('goes on counting wrong PINs', async () => {
    const phone = await newFamilyPhone('child');
    phone.launch();
    for (const wrong of ['9991', '9992', '9993', '9994']) await keys(wrong);
    await phone.suspend();

    await comeBack(phone, '/');
    await keys('9995');
    expect(await sees(/^Too many tries/)).toBeOnTheScreen();
  });
});

test('the lock comes down after a minute away, and not before', async () => {
  const phone = await opened('child');
  await sees('R$41.50');
  await phone.suspend();
  await phone.resumeAfter(55);
  expect(screen.queryByText('Enter your PIN')).toBeNull();

  await phone.suspend();
  await phone.resumeAfter(60);
  expect(screen.queryByText(/R\$/)).toBeNull();
  await phone.typePin();
  await sees('R$41.50');
});
