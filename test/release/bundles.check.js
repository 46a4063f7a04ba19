// Separate from the *.test.js files, because the export uses every core.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { exportProductionBundles } from '../../dev/expo.js';

const bundlePaths = await exportProductionBundles({ minify: false });

for (const [platform, bundlePath] of Object.entries(bundlePaths)) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  test(`the ${platform} bundle contains the routes and the Bluetooth library`, () => {
    assert.ok(sources.includes('/src/app/practice/[classId].jsx'));
    assert.ok(sources.some((source) => source.startsWith('/node_modules/react-native-ble-plx/')));
  });

  test(`the ${platform} bundle contains no development, test or server source`, () => {
    const forbiddenSources = sources.filter((source) =>
      /^\/(dev|test|bench|server|content)\//.test(source),
    );
    assert.deepEqual(forbiddenSources, []);
  });
}
