import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, findFiles, runExpo } from './runExpo';

const projectDirectory = createTemporaryDirectory();

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

async function readManifest(manifestPath) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest;
}

function readAppManifest(sourceSet) {
  return readManifest(
    path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

function getPermissions(manifest, isRemoved) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

before(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('the Android release manifest requests no permission', async () => {
  assert.deepEqual(getPermissions(await readAppManifest('main'), false), []);
});

test("the Android release manifest removes every permission of an installed library's manifest", async () => {
  const removedPermissions = getPermissions(await readAppManifest('main'), true);
  const manifestPaths = findFiles('node_modules', /src[\\/]main[\\/]AndroidManifest\.xml$/);
  const requestedPermissions = manifestPaths.flatMap((manifestPath) =>
    [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g)].map(
      ([, name]) => name,
    ),
  );

  assert.notEqual(requestedPermissions.length, 0);
  assert.deepEqual(
    requestedPermissions.filter((name) => !removedPermissions.includes(name)),
    [],
  );
});

test('Android backup is off', async () => {
  const { application } = await readAppManifest('main');

  assert.equal(application[0].$['android:allowBackup'], 'false');
});

for (const sourceSet of ['debug', 'debugOptimized']) {
  test(`an Android ${sourceSet} build may reach Metro`, async () => {
    const permissions = getPermissions(await readAppManifest(sourceSet), false);

    assert.ok(permissions.includes('android.permission.INTERNET'));
  });
}

test('the Android window has a dark background at night', () => {
  const colors = readProjectFile('android/app/src/main/res/values-night/colors.xml');

  assert.match(colors, /name="activityBackground">#171213/);
});

test('iOS declares no usage description', () => {
  assert.doesNotMatch(readProjectFile('ios/Goldpin/Info.plist'), /UsageDescription/);
});

test('iOS excludes the database directory from backup before React Native starts', () => {
  assert.match(
    readProjectFile('ios/Goldpin/AppDelegate.swift'),
    /"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
});
