import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';

import type {FilePicker} from '../FileAdapters';
import {createCachePath, moveToCache} from './fileCache';

const IMPORT_FILE_NAME = 'import.json';

/** Returns null when the user cancels. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Chat and mail apps often store JSON as application/octet-stream, so a type filter would hide backups.
    const [pickedDocument] = await pick({mode: 'import', type: types.allFiles});
    return pickedDocument;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** For an Android document provider that reports no size. */
async function measureSizeByCopying(uri: string): Promise<number> {
  const path = await createCachePath(IMPORT_FILE_NAME);
  await FileSystem.cp(uri, path);
  return (await FileSystem.stat(path)).size;
}

export const filePicker: FilePicker = {
  async pickFile() {
    const pickedDocument = await pickDocument();
    if (!pickedDocument) return null;

    // iOS returns a temporary copy. Android returns the content URI of the user's own file, which must not move.
    const uri =
      Platform.OS === 'ios' ? await moveToCache(pickedDocument.uri, IMPORT_FILE_NAME) : pickedDocument.uri;
    return {
      sizeBytes: pickedDocument.size ?? (await measureSizeByCopying(uri)),
      readText: () => FileSystem.readFile(uri),
    };
  },
};
