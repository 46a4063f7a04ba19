import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

const root = join(import.meta.dirname, '../..');
const project = mkdtempSync(join(tmpdir(), 'plumbline-linking-'));
cpSync(join(root, 'modules'), join(project, 'modules'), { recursive: true });
after(() => rmSync(project, { recursive: true }));

function linkedModules(platform, expo) {
  writeFileSync(join(project, 'package.json'), JSON.stringify({ expo }));
  const options = ['--platform', platform, '--project-root', project, '--json'];
  const output = execFileSync(
    'npx',
    ['--no', '--', 'expo-modules-autolinking', 'resolve', ...options],
    { cwd: root },
  );
  return JSON.parse(output).modules.map(({ packageName }) => packageName);
}

for (const platform of ['apple', 'android']) {
  test(`store billing is linked on ${platform} only without its exclusion`, () => {
    // The setting is gone from package.json once the stores are set up.
    const { expo } = JSON.parse(readFileSync(join(root, 'package.json')));
    if (expo?.autolinking) assert.deepEqual(linkedModules(platform, expo), []);
    assert.deepEqual(linkedModules(platform, {}), ['store-billing']);
  });
}
