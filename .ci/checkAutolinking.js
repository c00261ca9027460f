// Fails when a dependency with native code is not linked on both platforms.
const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const { dependencies } = require('../package.json');

const config = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/build.gradle`),
);

for (const platform of ['android', 'ios']) {
  assert.ok(config.project[platform], `No ${platform} project was found.`);
  for (const name of nativePackages) {
    assert.ok(
      config.dependencies[name]?.platforms[platform],
      `${name} is not linked on ${platform}.`,
    );
  }
}
console.log(`${nativePackages.length} native packages are linked.`);
