const { transformSync } = require('esbuild');

/** For packages of plain JavaScript so large that Babel would take minutes over them. */
module.exports = { process: (source) => ({ code: transformSync(source, { format: 'cjs' }).code }) };
