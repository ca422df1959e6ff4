import { hash } from 'node:crypto';

import { beforeEach, expect, jest, test } from '@jest/globals';
import axios from 'axios';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { PatacaApp } from '@/shell/pataca-app';

import storedByVersion1 from '../fixtures/phone-format-1.json';

const { childId, entryId, requestId } = storedByVersion1;
const PINS = { guardian: '246810', child: '1357' };

// The server never answers, so all that shows comes from what the phone stored.
beforeEach(() => void (axios.defaults.adapter = () => new Promise(() => undefined)));

function phoneOf(role) {
  const store = (stored = {}) => ({
    read: async (key) => (key in stored ? JSON.stringify(stored[key]) : null),
    write: async () => undefined,
    remove: async () => undefined,
  });
  const watchNothing = () => () => undefined;
  return {
    apiUrl: 'http://127.0.0.1',
    storage: store(storedByVersion1[role]?.storage),
    secrets: store(storedByVersion1[role]?.secrets),
    crypto: { newId: () => childId, sha256: async (text) => hash('sha256', text) },
    signals: { onNetwork: watchNothing, onForeground: watchNothing },
    biometrics: { isAvailable: async () => false },
    files: { clearCache: async () => undefined, keptUri: async (name) => `file:///outbox/${name}` },
    alerts: {
      openGateway: () => ({ onMessage: watchNothing }),
      pushToken: async () => null,
      setIconBadge: async () => undefined,
    },
    openSocket: () => ({ close: () => undefined }),
    hideInAppSwitcher: jest.fn(async () => undefined),
    reportCrash: jest.fn(),
  };
}

const press = async (name) => act(async () => void fireEvent.press(screen.getAllByLabelText(name).at(-1)));

async function open(role, initialUrl, phone = phoneOf(role), overrides = {}) {
  renderRouter(
    { appDir: 'src/app', overrides },
    { initialUrl, wrapper: ({ children }) => <PatacaApp phone={phone}>{children}</PatacaApp> },
  );
  await act(() => jest.advanceTimersByTimeAsync(50));
  for (const digit of PINS[role] ?? '') await press(digit);
  return phone;
}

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
  ['child', '/my-card', 'Other countries'],
  ['child', `/entry/${entryId}`, '-R$8.50'],
  ['child', `/explain/${entryId}`, 'Send explanation'],
  ['child', '/send', 'Hi, Luna!'],
])('from what format 1 stored, %s at %s sees "%s"', async (role, path, words) => {
  const phone = await open(role, path);
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(phone.reportCrash).not.toHaveBeenCalled();
  expect(phone.hideInAppSwitcher).toHaveBeenCalled();
});

test('a crash is reported and shows a screen whose Retry recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { WelcomeScreen } = jest.requireActual('@/features/sign-in/components/welcome-screen');
  let failure = new Error('Broken');
  function Fragile() {
    if (failure) throw failure;
    return <WelcomeScreen />;
  }
  const phone = await open('nobody', '/', undefined, { '(welcome)/welcome': Fragile });
  expect(phone.reportCrash).toHaveBeenCalledWith(failure);

  failure = null;
  await press('Retry');
  expect(await screen.findByText("I'm a guardian")).toBeOnTheScreen();
});

test('a secure store that cannot be read offers Retry and signs nobody out', async () => {
  const phone = phoneOf('child');
  jest.spyOn(phone.secrets, 'read').mockRejectedValueOnce(new Error('The keychain is locked'));
  await open('nobody', '/', phone);
  await press('Retry');
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});
