import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Phone } from '@/device/phone';
import { PatacaApp } from '@/shell/pataca-app';

const routes = require.context('./app');

export function registerApp(phone: Phone): void {
  void preventAutoHideAsync();
  registerRootComponent(function Root(): ReactNode {
    return (
      <PatacaApp phone={phone}>
        <ExpoRoot context={routes} />
      </PatacaApp>
    );
  });
}
