import { expect, jest, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import release1 from '../fixtures/phone-format-1.json';

import { keystore, newPhone } from './support/phone';
import { sees, tap } from './support/screen';

test('a crash is reported and shows a screen whose Retry recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { WelcomeScreen } = jest.requireActual('@/features/sign-in/components/welcome-screen');
  let failure = new Error('Broken');
  function Fragile() {
    if (failure) throw failure;
    return <WelcomeScreen />;
  }
  const phone = await newPhone('nobody');
  phone.launch('/', { '(welcome)/welcome': Fragile });
  await sees('Something went wrong');
  expect(phone.reportCrash).toHaveBeenCalledWith(failure);

  failure = null;
  await tap('Retry');
  expect(await sees("I'm a guardian")).toBeOnTheScreen();
});

test('a secure store that fails once offers Retry and signs nobody out', async () => {
  const phone = await newPhone('child', release1.child);
  keystore.broken = true;
  phone.launch();
  await sees('Something went wrong');
  expect(screen.queryByText('Start again')).toBeNull();
  keystore.broken = false;
  await tap('Retry');
  expect(await sees('Enter your PIN')).toBeOnTheScreen();
});

test('a broken Keystore key is given up once Retry has failed, and the new one works', async () => {
  const phone = await newPhone('guardian', release1.guardian);
  keystore.broken = true;
  phone.launch();
  await tap('Retry');
  await tap('Start again');
  await sees("I'm a guardian");

  await phone.secrets.write('key', 'secret');
  expect(await phone.secrets.read('key')).toBe('secret');
});

test.each([
  ['child', 'queue', 'Something may not have been sent'],
  ['guardian', 'transfers', 'Check what you last did'],
])('a %s whose stored %s cannot be read is told once, after unlocking', async (role, part, words) => {
  const phone = await newPhone(role, release1[role]);
  await phone.storage.write(`pataca.${part}`, '{"version":1,"value":[{"id":');
  phone.launch();
  await sees('Enter your PIN');
  expect(screen.queryByText(words)).toBeNull();
  await phone.typePin();
  await sees(words);
  await tap('Got it');
  expect(screen.queryByText(words)).toBeNull();
});
