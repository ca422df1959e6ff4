import { expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import { newFamilyPhone } from './support/family';
import { keystore } from './support/phone';
import { keys, sees, tap } from './support/screen';

test("a child joins a guardian's phone from release 1, and each then opens their own side", async () => {
  const phone = await newFamilyPhone('guardian');
  phone.launch(`/child/${phone.childId}/pairing-code`);
  await phone.typePin();
  await tap('Luna will use this device');
  await tap('Continue');
  await keys('2580' + '2580');
  await sees('Hi, Luna!');

  await phone.suspend();
  await phone.resumeAfter(300);
  await tap('Switch person');
  await tap(/Guardian$/);
  await phone.typePin();
  await sees('Bank balance');

  phone.kill();
  phone.launch();
  await tap('Luna');
  await keys('2580');
  await sees('Hi, Luna!');
  expect(screen.queryByText('Bank balance', { includeHiddenElements: true })).toBeNull();
  // expo-secure-store refuses any other character in a key.
  for (const name of keystore.entries.keys()) expect(name).toMatch(/^default\/[\w.-]+$/);
  expect(phone.reportCrash).not.toHaveBeenCalled();
});
