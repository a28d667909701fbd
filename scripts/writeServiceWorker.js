const { generateSW } = require('workbox-build');

/** Adds the service worker to an exported web build, so that all of the app is there offline. */
const writeServiceWorker = (folder) =>
  generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,wav,ico,webmanifest}'],
    // The default would leave out the fonts, which Expo exports under assets/node_modules.
    globIgnores: [],
    swDest: `${folder}/service-worker.js`,
    navigateFallback: '/index.html',
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  }).then(({ warnings }) => {
    if (warnings.length > 0) throw new Error(warnings.join('\n'));
  });

module.exports = { writeServiceWorker };
