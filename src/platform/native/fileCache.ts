import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as createUuid} from 'uuid';

// On Android, the FileProvider of react-native-share covers Dirs.CacheDir but not the external cache.
const CACHE_DIRECTORY = `${Dirs.CacheDir}/files`;
// On Android, react-native-image-picker leaves a second copy of each image in Dirs.CacheDir and does not return its path.
const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Returns a path in a new directory, so that no export overwrites a file that another app is still reading. */
export async function createCachePath(fileName: string): Promise<string> {
  const directory = `${CACHE_DIRECTORY}/${createUuid()}`;
  await FileSystem.mkdir(directory);
  return `${directory}/${fileName}`;
}

/** Moves a library's temporary file to where `clearCache` deletes it, and returns its new URI. */
export async function moveToCache(sourceUri: string, fileName: string): Promise<string> {
  const path = await createCachePath(fileName);
  await FileSystem.mv(sourceUri, path);
  return toFileUri(path);
}

/** Deletes every export, capture and copy of a picked file. */
export async function clearCache(): Promise<void> {
  const paths = (await FileSystem.ls(Dirs.CacheDir))
    .map(name => `${Dirs.CacheDir}/${name}`)
    .filter(path => path === CACHE_DIRECTORY || path.includes(IMAGE_PICKER_FILE_PREFIX));
  await Promise.all(paths.map(path => FileSystem.unlink(path)));
}

export function toFileUri(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  // Android derives no MIME type from a name with one of these characters, which encodeURIComponent keeps.
  return `file://${encodedPath.replace(/[!'*~]/g, character => `%${character.charCodeAt(0).toString(16)}`)}`;
}
