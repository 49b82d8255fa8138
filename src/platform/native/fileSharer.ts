import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';

import type {FileSharer, ImageFile} from '../FileAdapters';
import {clearCache, createCachePath, toFileUri} from './fileCache';

/** The files stay in the cache, because on Android the receiving app reads them after Share.open resolves. */
async function openShareSheet(paths: readonly string[], mimeType: string): Promise<void> {
  const urls = paths.map(toFileUri);
  // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than the ACTION_SEND of `url`.
  const files = urls.length === 1 ? {url: urls[0]} : {urls};
  await Share.open({...files, type: mimeType, failOnCancel: false});
}

async function copyImage({uri, fileName}: ImageFile): Promise<string> {
  const path = await createCachePath(fileName);
  await FileSystem.cp(uri, path);
  return path;
}

export const fileSharer: FileSharer = {
  async shareImages(images) {
    await openShareSheet(await Promise.all(images.map(copyImage)), 'image/png');
  },
  async shareJson(fileName, json) {
    const path = await createCachePath(fileName);
    await FileSystem.writeFile(path, json);
    await openShareSheet([path], 'application/json');
  },
  clearCache,
};
