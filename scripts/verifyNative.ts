/** `npm run verify:native`: checks what ships to phones, without a native toolchain. */
import { execFileSync } from 'node:child_process';

import { findBundleProblems } from './native/findBundleProblems';
import { findConfigProblems } from './native/findConfigProblems';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['ios', 'android'];
const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

function runExpo(expoArguments: string[]): string {
  return execFileSync('node_modules/.bin/expo', expoArguments, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      // The bundles are never run, so a reserved address serves when none is set.
      EXPO_PUBLIC_API_URL: 'https://porchlight.example',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

const problems = findConfigProblems(runExpo(['config', '--type=introspect', '--json']));

console.log('Exporting the Hermes bundles…');
// With --source-maps, hermesc moves the debug information out of the bytecode, as a release build does.
runExpo([
  'export',
  ...PLATFORMS.map((platform) => `--platform=${platform}`),
  '--source-maps',
  `--output-dir=${OUTPUT_DIRECTORY}`,
]);
problems.push(...PLATFORMS.flatMap((platform) => findBundleProblems(OUTPUT_DIRECTORY, platform)));

problems.forEach((problem) => console.error(`FAIL ${problem}`));
if (problems.length > 0) process.exitCode = 1;
else console.log('The bundles and the native configuration pass.');
