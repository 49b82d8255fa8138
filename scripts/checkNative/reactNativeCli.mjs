import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Returns the standard output of `react-native <cliArguments>`, and rejects if the command fails. */
export async function runReactNativeCli(cliArguments) {
  const {stdout} = await promisify(execFile)(process.execPath, [
    'node_modules/react-native/cli.js',
    ...cliArguments,
  ]);
  return stdout;
}

/** Returns the libraries that Gradle and CocoaPods autolink, as `{name, platforms: {android, ios}}`. */
export async function listLinkedLibraries() {
  return Object.values(JSON.parse(await runReactNativeCli(['config'])).dependencies);
}

export function isLinked(libraries, packageName, platform) {
  return libraries.some(library => library.name === packageName && library.platforms[platform]);
}
