const { getDefaultConfig } = require('expo/metro-config');

/** What the app and its dev entry are both bundled with. */
module.exports = (projectRoot, options) => {
  const config = getDefaultConfig(projectRoot, options);
  // A browser then runs only the modules that its first screen uses.
  config.transformer.getTransformOptions = async (_, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
  });
  return config;
};
