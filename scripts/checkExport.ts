// Checks the size of the output of `npm run build`, and that it holds no development code.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const EXPORT_DIRECTORY = 'dist/app';
const SOURCE_MAP_DIRECTORY = 'dist/source-maps';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_EXPORT_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|scripts|server)\/|^\/src\/.*\.test\./;

type Platform = (typeof PLATFORMS)[number];

interface PlatformFiles {
  readonly bundle: string;
  readonly assets: readonly { readonly path: string }[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function listPlatformFiles(directory: string, platform: Platform): PlatformFiles {
  const metadataPath = `${directory}/metadata.json`;
  return readJson<{ fileMetadata: Record<Platform, PlatformFiles> }>(metadataPath).fileMetadata[
    platform
  ];
}

function checkSize(platform: Platform): void {
  const { bundle, assets } = listPlatformFiles(EXPORT_DIRECTORY, platform);
  const byteCount = [...new Set([bundle, ...assets.map((asset) => asset.path)])]
    .map((fileName) => statSync(`${EXPORT_DIRECTORY}/${fileName}`).size)
    .reduce((total, size) => total + size);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(`The ${platform} export of ${byteCount} bytes exceeds ${MAX_EXPORT_BYTES}`);
  }
}

function checkSources(platform: Platform): void {
  const { bundle } = listPlatformFiles(SOURCE_MAP_DIRECTORY, platform);
  const { sources } = readJson<{ sources: string[] }>(`${SOURCE_MAP_DIRECTORY}/${bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map has no root-relative path /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} export contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: none of ${sources.length} source files is development code`);
}

PLATFORMS.forEach(checkSize);
// The release export has no source maps, so a second export lists its modules.
execSync(`npx expo export --source-maps --no-bytecode --output-dir ${SOURCE_MAP_DIRECTORY}`);
PLATFORMS.forEach(checkSources);
