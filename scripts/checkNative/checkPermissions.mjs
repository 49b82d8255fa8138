import {existsSync} from 'node:fs';

import {readXml} from './readXml.mjs';

const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
// The manifests of a Gradle module that merge into a release build. Some libraries select the "New" one.
const MERGED_MANIFESTS = [
  'main/AndroidManifest.xml',
  'main/AndroidManifestNew.xml',
  'release/AndroidManifest.xml',
];

/** Returns an error message for each declared Android permission that the release manifest does not remove. */
export function checkPermissions(libraries) {
  const removedNames = readPermissions(RELEASE_MANIFEST_PATH)
    .filter(permission => permission.isRemoved)
    .map(permission => permission.name);

  return listManifestPaths(libraries).flatMap(manifestPath =>
    readPermissions(manifestPath)
      .filter(({name}) => !removedNames.includes(name))
      .map(({name}) => `${manifestPath} declares ${name}, which ${RELEASE_MANIFEST_PATH} does not remove`),
  );
}

function listManifestPaths(libraries) {
  const libraryDirectories = libraries.flatMap(library => library.platforms.android?.sourceDir ?? []);
  return ['android/app', 'node_modules/react-native/ReactAndroid', ...libraryDirectories]
    .flatMap(directory => MERGED_MANIFESTS.map(manifest => `${directory}/src/${manifest}`))
    .filter(existsSync);
}

function readPermissions(manifestPath) {
  const elements = readXml(manifestPath).match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map(element => ({
    name: element.match(/android:name="([^"]+)"/)[1],
    isRemoved: element.includes('tools:node="remove"'),
  }));
}
