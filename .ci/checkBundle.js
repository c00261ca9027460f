// Fails when a phone bundle holds anything of the demo, the preview or the tests.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const NOT_FOR_PHONES =
  /^(fake-server|web|test|e2e|bench)\/|^src\/.*(\.web\.|__tests__|device\/memory)/;

const [bundle] = process.argv.slice(2);
const sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map(
  source => path.relative('.', source),
);

assert.ok(sources.includes('App.tsx'), 'The source map does not list the app.');
assert.deepEqual(
  sources.filter(source => NOT_FOR_PHONES.test(source)),
  [],
);
assert.ok(
  !readFileSync(bundle, 'utf8').includes('Use demo server'),
  'The bundle offers the demo server.',
);
