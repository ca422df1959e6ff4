import { beforeEach, expect, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';

import release1 from '../fixtures/phone-format-1.json';

import { newPhone } from './support/phone';
import { sees } from './support/screen';

const { childId, entryId, requestId } = release1;

beforeEach(() => {
  const outbox = new Directory(Paths.document, 'outbox');
  outbox.create({ idempotent: true });
  const [{ audio, photo }] = release1.child.storage['pataca.queue'].value;
  for (const { keptName } of [audio, photo]) new File(outbox, keptName).write('content');
});

// The server never answers, so all that shows comes from what the phone stored.
test.each([
  ['nobody', '/', "I'm a guardian"],
  ['nobody', '/sign-in', 'Send code'],
  ['nobody', '/pair', 'Open the camera'],
  ['guardian', '/', 'R$950.00'],
  ['guardian', '/send', 'R$20.00 to Luna'],
  ['guardian', '/statement', 'Money out'],
  ['guardian', '/requests', 'Livro'],
  ['guardian', '/settings', 'Marina Azevedo'],
  ['guardian', '/add-child', 'Birth date'],
  ['guardian', `/child/${childId}`, 'Padaria Estrela'],
  ['guardian', `/child/${childId}/card`, '•••• 4821'],
  ['guardian', `/child/${childId}/restrictions`, 'Allow purchases abroad'],
  ['guardian', `/request/${requestId}/approve`, 'You can send R$30.00 or less.'],
  ['guardian', '/ask', 'Bank balance'],
  ['child', '/', 'R$41.50'],
  ['child', '/ask', 'Speak'],
  ['child', '/requests', 'Waiting to send'],
  ['child', '/piggy-bank', 'What shall we save up for?'],
  ['child', '/my-card', 'Other countries'],
  ['child', `/entry/${entryId}`, '-R$8.50'],
  ['child', `/explain/${entryId}`, 'Speak'],
  ['child', '/send', 'Hi, Luna!'],
])('from what format 1 stored, %s at %s sees "%s"', async (role, path, words) => {
  const phone = await newPhone(role, release1[role]);
  phone.launch(path);
  if (role !== 'nobody') await phone.typePin();
  expect(await sees(words)).toBeOnTheScreen();
  expect(phone.reportCrash).not.toHaveBeenCalled();
  expect(phone.hideInAppSwitcher).toHaveBeenCalled();
});
