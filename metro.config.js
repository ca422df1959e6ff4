const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, with an id in each bundle by which Sentry finds its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// Babel turns imports and exports into less code than Expo's own transform does.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: false } });

module.exports = config;
