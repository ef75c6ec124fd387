import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

const DEFAULT_PORT = '8081';

const expoArguments = process.argv.slice(2);
const { values } = parseArgs({
  args: expoArguments,
  options: { port: { type: 'string', short: 'p', default: DEFAULT_PORT } },
  strict: false,
});

console.log(`Browser preview: http://localhost:${values.port}/preview`);
console.log(`With sample data: http://localhost:${values.port}/preview?seed=sample\n`);

const expoProcess = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', ...expoArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOLDPIN_PREVIEW: '1' },
  },
);
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => expoProcess.kill());
