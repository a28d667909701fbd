const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const baseConfig = require('./metro.base');

// It stamps each bundle with the id by which Sentry finds that bundle's source map.
const config = getSentryExpoConfig(__dirname, { getDefaultConfig: baseConfig });

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
