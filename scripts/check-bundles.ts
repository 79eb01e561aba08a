/** Exports the iOS and Android bundles, and fails if one holds development code or is too large. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const MAXIMUM_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e)\/|^\/?src\/(.*\/)?testing\//;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}.`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAXIMUM_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${size} bytes; the limit is ${MAXIMUM_BYTECODE_BYTES}.`,
    );
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no development file`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
  },
);

const { fileMetadata } = readJson<{
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
