// Cuts Ionicons down to the icons that the app names. The whole font is over ten times the size.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const subsetFont = require('subset-font');

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const source = ['features', 'shared']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name)))
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
const glyphs = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(([name]) =>
  quoted.has(name),
);

const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
subsetFont(font, String.fromCodePoint(...glyphs.map(([, code]) => code))).then((subset) => {
  writeFileSync('assets/glyphs.ttf', subset);
  writeFileSync('assets/glyphs.json', `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
});
