const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getConfig } = require('expo/config');
const { withNativeWind } = require('nativewind/metro');

const baseConfig = require('./metro.base');

// It stamps each bundle with the id by which Sentry finds that bundle's source map.
const config = getSentryExpoConfig(__dirname, { getDefaultConfig: baseConfig });
// The web build has the app's config compiled in, and Metro's cache would not notice a change to it.
const { version, extra } = getConfig(__dirname).exp;
config.cacheVersion = JSON.stringify([version, extra.settings]);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
