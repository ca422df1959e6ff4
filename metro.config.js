const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Inlining these would bundle Sentry's core twice. */
const NOT_INLINED = [
  './node_modules/@sentry/browser/build/npm/esm/prod/integrations/contextlines.js',
  './node_modules/@sentry/browser/build/npm/esm/prod/integrations/reportingobserver.js',
  './node_modules/@sentry-internal/feedback/build/npm/esm/index.js',
];

// Expo's defaults, with an id in each bundle by which Sentry finds its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel turns imports and exports into less code than Expo's own transform does.
    experimentalImportSupport: false,
    // A module runs when it is first used. One that must run at launch needs a bare `import 'name'`.
    inlineRequires: {
      blockList: Object.fromEntries(NOT_INLINED.map((file) => [require.resolve(file), true])),
    },
  },
});

module.exports = config;
