// Runs Metro and hermesc with the options of the Gradle and Xcode release builds.
import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

import {runReactNativeCli} from './reactNativeCli.mjs';

const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const HERMESC_FLAGS = ['-w', '-O', '-output-source-map', '-emit-binary'];

/** Rejects on an import that does not resolve and on syntax that Hermes does not support. */
export async function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await promisify(execFile)(HERMESC_PATH, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);

  return {
    platform,
    sourcePaths: readSourcePaths(sourceMapPath),
    bytecodeSizeBytes: statSync(bytecodePath).size,
  };
}

/** Returns the paths of the bundled modules, relative to the project root and with forward slashes. */
function readSourcePaths(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}
