// The steps of a native build that need no SDK: autolinking and code generation.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { test } from 'node:test';

const node = (...args) => execFileSync(process.execPath, args, { encoding: 'utf8' });
const manifest = (folder) => JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));

const nativeLibraries = Object.keys(manifest('.').devDependencies).filter(
  (name) =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')),
);

test('every native library is autolinked on both platforms', () => {
  const { project, dependencies } = JSON.parse(node('node_modules/react-native/cli.js', 'config'));
  assert.equal(project.android.applicationId, 'com.slabtrade.app');
  assert.match(project.ios.xcodeProject.name, /^SlabTrade\./);

  assert.ok(nativeLibraries.includes('react-native-webview'));
  assert.deepEqual(Object.keys(dependencies).sort(), nativeLibraries.toSorted());
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert.ok(platforms.ios?.podspecPath, `${name} on iOS`);
    assert.ok(platforms.android?.packageInstance, `${name} on Android`);
  }
});

for (const platform of ['ios', 'android']) {
  test(`codegen writes every library's ${platform} interface`, (t) => {
    const output = mkdtempSync(join(tmpdir(), 'slabtrade-codegen-'));
    t.after(() => rmSync(output, { recursive: true }));
    const codegen = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    node(codegen, '--path', '.', '--targetPlatform', platform, '--outputPath', output);

    const written = readdirSync(output, { recursive: true }).map((path) => basename(path));
    for (const name of nativeLibraries) {
      // The icon package holds only a font, and declares no interface.
      const spec = manifest(`node_modules/${name}`).codegenConfig?.name;
      if (spec) assert.ok(written.includes(`${spec}.h`), `${name} has no ${spec}.h`);
    }
  });
}
