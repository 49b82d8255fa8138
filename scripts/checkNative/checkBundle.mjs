import {readdirSync} from 'node:fs';

import {isLinked} from './reactNativeCli.mjs';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_SIZE_BYTES = 5.5 * BYTES_PER_MEGABYTE;
const FORBIDDEN_SOURCE_PATTERNS = [/^(dev|test)\//, /\/react-native-web\//, /\/lokijs\//];
// Greedy, so that it matches the innermost package of a nested node_modules directory.
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

export function formatMegabytes(sizeBytes) {
  return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Returns an error message for each rule that the release bundle breaks. */
export function checkBundle({platform, sourcePaths, bytecodeSizeBytes}, libraries) {
  return [
    ...checkSources(sourcePaths),
    ...checkAutolinking(sourcePaths, libraries, platform),
    ...checkSize(bytecodeSizeBytes),
  ].map(error => `${platform}: ${error}`);
}

function checkSources(sourcePaths) {
  return FORBIDDEN_SOURCE_PATTERNS.flatMap(pattern => sourcePaths.find(path => pattern.test(path)) ?? []).map(
    path => `the bundle contains the development module ${path}`,
  );
}

/** Only direct dependencies are autolinked: a transitive native package bundles, and then fails on the phone. */
function checkAutolinking(sourcePaths, libraries, platform) {
  const packageDirectories = new Set(
    sourcePaths.flatMap(path => path.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []),
  );
  return [...packageDirectories]
    .filter(directory => readdirSync(directory).some(fileName => fileName.endsWith('.podspec')))
    .map(directory => directory.split('node_modules/').at(-1))
    .filter(packageName => packageName !== 'react-native' && !isLinked(libraries, packageName, platform))
    .map(packageName => `${packageName} is bundled and has native code, but is not autolinked`);
}

function checkSize(sizeBytes) {
  if (sizeBytes <= MAX_BYTECODE_SIZE_BYTES) return [];
  return [
    `the bytecode is ${formatMegabytes(sizeBytes)}, expected at most ${formatMegabytes(MAX_BYTECODE_SIZE_BYTES)}`,
  ];
}
