// Fails if a bundle in the given folders was built from dev/, tests/ or ops/, or names the local stack.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const OWN_SOURCE = /^(\.\.\/|\/)*domain\//;
const DEV_SOURCE = /^(\.\.\/|\/)*(dev|tests|bench|ops)\//;
const DEV_TEXT = /demo-upheld|upheld\.test|upheldDev/;
const root = path.dirname(__dirname);

function problemsIn(folder) {
  const files = readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));
  const sources = files
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources)
    .map((source) => source.replace(root, ''));
  if (!sources.some((source) => OWN_SOURCE.test(source))) {
    return [`${folder} has no source maps of Upheld's code to check.`];
  }
  return [
    ...sources.filter((source) => DEV_SOURCE.test(source)).map((source) => `${folder} holds ${source}.`),
    ...files
      .filter((file) => /\.(js|html|json)$/.test(file) && DEV_TEXT.test(readFileSync(file, 'utf8')))
      .map((file) => `${file} names the local stack or a test login.`),
  ];
}

const problems = process.argv.slice(2).flatMap(problemsIn);
console.log(problems.join('\n') || 'The production bundles hold nothing from dev/.');
process.exitCode = problems.length > 0 ? 1 : 0;
