import type { ConfigContext } from 'expo/config';

/** Both stores want a number that rises with each upload: version 2.1.3 is build 2001003. */
function buildNumberOf(version = ''): number {
  return version.split('.').reduce((number, part) => number * 1000 + Number(part), 0);
}

/** Adds to app.json what only a build for phones needs. */
export default function appConfig({ config }: ConfigContext): ConfigContext['config'] {
  const build = buildNumberOf(config.version);
  return {
    ...config,
    ios: { ...config.ios, buildNumber: String(build) },
    android: { ...config.android, versionCode: build },
    plugins: [
      ...(config.plugins ?? []),
      './plugins/no-data-extraction.ts',
      './plugins/release-signing.ts',
      // It uploads each release's source map, and fails a build that has no Sentry account.
      ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
    ],
  };
}
