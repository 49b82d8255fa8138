import {launchImageLibrary} from 'react-native-image-picker';

import {FileSystem, listFilePaths, resetFiles} from '../../../test/fakeFileAccess';
import {clearCache} from './fileCache';
import {imagePicker} from './imagePicker';

jest.mock('react-native-file-access', () => jest.requireActual('../../../test/fakeFileAccess'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const ASSET = {uri: 'file:///tmp/layout.jpg', width: 1500, height: 1200};

beforeEach(() => {
  resetFiles({'/tmp/layout.jpg': 'pixels', '/cache/rn_image_picker_lib_temp_1.jpg': 'second copy'});
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
});

it('returns the URI of the picked image', async () => {
  const image = await imagePicker.pickImage();

  expect(await FileSystem.readFile(image.uri)).toBe('pixels');
});

it('returns the size of the picked image', async () => {
  expect(await imagePicker.pickImage()).toMatchObject({width: 1500, height: 1200});
});

it('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await imagePicker.pickImage()).toBeNull();
});

it.each([
  ['an errorCode', {errorCode: 'others'}],
  ['an image that iOS cannot decode', {assets: [{...ASSET, width: 0, height: 0}]}],
  ['an image that Android cannot decode', {assets: [{...ASSET, width: -1, height: -1}]}],
])('rejects a response with %s', async (_, response) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(imagePicker.pickImage()).rejects.toThrow('no decodable image');
});

it('leaves no copy after clearCache', async () => {
  await imagePicker.pickImage();

  await clearCache();

  expect(listFilePaths()).toEqual([]);
});
