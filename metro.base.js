const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

/** What the app and its dev entry are both bundled with. */
module.exports = (projectRoot, options) => {
  const config = getDefaultConfig(projectRoot, options);
  config.transformer.getTransformOptions = async (_, { platform }) => ({
    transform: {
      // It wraps most exports in a getter, and Hermes's bytecode pays for each. Babel's transform does not.
      experimentalImportSupport: platform === 'web',
      // A browser then runs only the modules that its first screen uses.
      inlineRequires: platform === 'web',
    },
  });
  // The web build has the app's config compiled in, and Metro's cache would not notice a change to it.
  const { version, extra } = getConfig(projectRoot).exp;
  config.cacheVersion = JSON.stringify([version, extra]);
  return config;
};
