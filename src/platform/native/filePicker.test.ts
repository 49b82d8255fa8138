import {pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {listFilePaths, resetFiles} from '../../../test/fakeFileAccess';
import {clearCache} from './fileCache';
import {filePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {allFiles: '*/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-file-access', () => jest.requireActual('../../../test/fakeFileAccess'));

const CONTENT_URI = 'content://downloads/1';
const JSON_TEXT = '{"version":1}';

describe.each([
  {
    platform: 'ios',
    uri: 'file:///tmp/My%20backup.json',
    path: '/tmp/My backup.json',
    size: 13,
    expectedPaths: [],
  },
  {platform: 'android', uri: CONTENT_URI, path: CONTENT_URI, size: 13, expectedPaths: [CONTENT_URI]},
  {platform: 'android', uri: CONTENT_URI, path: CONTENT_URI, size: null, expectedPaths: [CONTENT_URI]},
])('on $platform with a reported size of $size', ({platform, uri, path, size, expectedPaths}) => {
  beforeEach(() => {
    Platform.OS = platform;
    resetFiles({[path]: JSON_TEXT});
    pick.mockResolvedValue([{uri, size}]);
  });

  it('returns the size in bytes', async () => {
    const file = await filePicker.pickFile();

    expect(file.sizeBytes).toBe(13);
  });

  it('reads the text', async () => {
    const file = await filePicker.pickFile();

    expect(await file.readText()).toBe(JSON_TEXT);
  });

  it("leaves no file but the user's own after clearCache", async () => {
    await filePicker.pickFile();

    await clearCache();

    expect(listFilePaths()).toEqual(expectedPaths);
  });
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickFile()).toBeNull();
});

it('rejects with any other error of the picker', async () => {
  pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(filePicker.pickFile()).rejects.toEqual({code: 'UNABLE_TO_OPEN_FILE_TYPE'});
});
