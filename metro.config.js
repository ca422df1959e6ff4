const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, with an id in each bundle by which Sentry finds its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
