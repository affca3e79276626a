// Writes the licences of the packages that ship in the app. Run: npm run licences
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  buildLicenceIndex,
  getPackageDirectory,
  isLicenceFile,
  type PackageMetadata,
} from './licenceIndex';
import appManifest from '../package.json';

const OUTPUT_PATH = 'src/screens/licences/packageLicences.json';
const EXPORT_DIRECTORY = 'dist/licences';

/** jszip's browser build inlines these packages, so no source map names them. */
const INLINED_PACKAGE_NAMES = ['immediate', 'lie', 'pako', 'setimmediate'];

/** The CLI adds only the module loader to a bundle, under the same licence as `expo`. */
const BUILD_TOOL_NAME = '@expo/cli';

/** jszip is used under the MIT option of its dual licence, so its GPL text does not apply. */
const GPL_SECTION_PATTERN = /^GPL version 3\s+=+[\s\S]*/m;

function runTool(command: string): string {
  return execSync(command, { encoding: 'utf8' });
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** The dependency tree also holds build tools, so the release bundles decide what ships. */
function listBundledDirectories(): string[] {
  runTool(
    `expo export --platform ios --platform android --no-bytecode --no-minify --source-maps --output-dir ${EXPORT_DIRECTORY}`,
  );
  return readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap(
      (filePath) => readJson<{ sources: string[] }>(path.join(EXPORT_DIRECTORY, filePath)).sources,
    )
    .flatMap((sourcePath) => getPackageDirectory(sourcePath) ?? []);
}

/** A linked native module ships even when no JavaScript imports it. */
function listNativeModuleDirectories(platform: string): string[] {
  const output = runTool(`expo-modules-autolinking search --platform ${platform} --json`);
  return Object.values(JSON.parse(output) as Record<string, { path: string }>).map(
    (nativeModule) => nativeModule.path,
  );
}

function readPackageMetadata(directory: string): PackageMetadata {
  const licenceText = readdirSync(directory)
    .filter(isLicenceFile)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n')
    .replace(GPL_SECTION_PATTERN, '');
  return { ...readJson<PackageMetadata>(path.join(directory, 'package.json')), licenceText };
}

const directories = new Set([
  ...[...Object.keys(appManifest.dependencies), ...INLINED_PACKAGE_NAMES].map(
    (name) => `node_modules/${name}`,
  ),
  ...listBundledDirectories(),
  ...['apple', 'android'].flatMap(listNativeModuleDirectories),
]);
const licenceIndex = buildLicenceIndex(
  [...directories].map(readPackageMetadata).filter(({ name }) => name !== BUILD_TOOL_NAME),
);

writeFileSync(OUTPUT_PATH, JSON.stringify(licenceIndex));
runTool(`prettier --write ${OUTPUT_PATH}`);
console.log(`Wrote ${licenceIndex.packages.length} packages to ${OUTPUT_PATH}`);
