import assert from 'node:assert/strict';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { createTemporaryDirectory, findFiles, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
/** Metro's generated modules start with an underscore or NUL. */
const PHONE_SOURCE_PATTERN = /^(\/?(src\/(?!.*\.test\.)|assets\/|index\.ts$|app\.json$)|_|\0)/;
const outputDirectory = createTemporaryDirectory();

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findBundleFile(platform, pattern) {
  return findFiles(path.join(outputDirectory, '_expo/static/js', platform), pattern)[0];
}

before(() => {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps', '--dump-assetmap'],
    // Hermes ships its Linux compiler for x64 only.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ]);
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds only src/, assets/, the entry point and libraries`, (context) => {
    const { sources } = readJson(findBundleFile(platform, /\.map$/));
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));

    assert.ok(projectSources.some((source) => source.endsWith('src/App.tsx')));
    assert.deepEqual(
      projectSources.filter((source) => !PHONE_SOURCE_PATTERN.test(source)),
      [],
    );
    context.diagnostic(
      `${platform} bundle: ${statSync(findBundleFile(platform, /\.(hbc|js)$/)).size} bytes`,
    );
  });
}

test('the only fonts are four weights of DM Sans and Ionicons', () => {
  const assets = Object.values(readJson(path.join(outputDirectory, 'assetmap.json')));
  const fontNames = assets.filter(({ type }) => type === 'ttf').map(({ name }) => name);

  assert.deepEqual([...new Set(fontNames)].sort(), [
    'DMSans_400Regular',
    'DMSans_500Medium',
    'DMSans_600SemiBold',
    'DMSans_700Bold',
    'Ionicons',
  ]);
});
