import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { expoPhone } from '@/device/expo-phone';
import { expoAlerts } from '@/device/expo-push.adapter';
import { startCrashReports } from '@/device/sentry-crash.adapter';
import { registerApp } from '@/register-app';

const reportCrash = startCrashReports(
  process.env.EXPO_PUBLIC_SENTRY_DSN,
  `pataca@${Constants.expoConfig?.version}`,
);
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error("The app was built without EXPO_PUBLIC_API_URL, the server's address");

registerApp(expoPhone({ apiUrl, alerts: expoAlerts, reportCrash }));
