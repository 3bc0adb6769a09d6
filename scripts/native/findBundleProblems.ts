import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
/** Sources are relative to the project root, with or without a leading slash. */
const FORBIDDEN_SOURCE =
  /^\/?(dev|test)\/|\.test\.tsx?$|node_modules\/(maplibre-gl|react-native-web)\//;
const ENTRY_SOURCE = /^\/?index\.ts$/;

const metadataSchema = z.object({
  fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Checks the bundle that `expo export` wrote for `platform`, and prints its size. */
export function findBundleProblems(outputDirectory: string, platform: string): string[] {
  const { fileMetadata } = metadataSchema.parse(readJson(join(outputDirectory, 'metadata.json')));
  const bundlePath = fileMetadata[platform]?.bundle;
  if (!bundlePath) return [`${platform}: no bundle was exported`];

  const bundle = readFileSync(join(outputDirectory, bundlePath));
  const { sources } = sourceMapSchema.parse(readJson(join(outputDirectory, `${bundlePath}.map`)));
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} sources`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `bundle includes ${source}`);
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    problems.push('source map does not list index.ts, so its paths cannot be checked');
  }
  if (bundle.toString('hex', 0, 8) !== HERMES_MAGIC_HEX) {
    problems.push('bundle is not Hermes bytecode');
  }
  if (bundle.length > MAX_BUNDLE_BYTE_COUNT) {
    problems.push(`bundle has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}`);
  }
  return problems.map((problem) => `${platform}: ${problem}`);
}
