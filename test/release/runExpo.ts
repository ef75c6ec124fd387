import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'goldpin-'));
}

export function runExpo(expoArguments, workingDirectory = '.') {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Returns the paths of the files under `directory` whose relative path matches `pattern`. */
export function findFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath));
}
