import Share from 'react-native-share';

import {FileSystem, listFilePaths, resetFiles} from '../../../test/fakeFileAccess';
import {fileSharer} from './fileSharer';

jest.mock('react-native-file-access', () => jest.requireActual('../../../test/fakeFileAccess'));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FIRST_IMAGE = {uri: 'file:///captures/1.png', fileName: 'Game 1.png'};
const SECOND_IMAGE = {uri: 'file:///captures/2.png', fileName: 'Game 2.png'};

function getShareOptions(callIndex = 0) {
  return Share.open.mock.calls[callIndex][0];
}

beforeEach(() => {
  resetFiles();
  Share.open.mockReset();
});

describe('shareImages', () => {
  beforeEach(() => resetFiles({'/captures/1.png': 'first', '/captures/2.png': 'second'}));

  it('passes one image as url, under its file name', async () => {
    await fileSharer.shareImages([FIRST_IMAGE]);

    expect(getShareOptions()).toMatchObject({
      url: expect.stringMatching(/^file:\/\/\/cache\/.+\/Game%201\.png$/),
      type: 'image/png',
    });
  });

  it('passes several images as urls, in order', async () => {
    await fileSharer.shareImages([FIRST_IMAGE, SECOND_IMAGE]);

    expect(await Promise.all(getShareOptions().urls.map(FileSystem.readFile))).toEqual(['first', 'second']);
  });

  it('shares the same capture a second time', async () => {
    await fileSharer.shareImages([FIRST_IMAGE]);

    await fileSharer.shareImages([FIRST_IMAGE]);

    expect(await FileSystem.readFile(getShareOptions(1).url)).toBe('first');
  });
});

describe('shareJson', () => {
  it('keeps the file readable after a later export of the same name', async () => {
    await fileSharer.shareJson('backup.json', '[1]');

    await fileSharer.shareJson('backup.json', '[2]');

    expect(await FileSystem.readFile(getShareOptions(0).url)).toBe('[1]');
  });

  it.each([
    ['Łódź #1 100%.json', '%C5%81%C3%B3d%C5%BA%20%231%20100%25.json'],
    ["Joe's!.json", 'Joe%27s%21.json'],
  ])('percent-encodes the file name %s', async (fileName, expectedName) => {
    await fileSharer.shareJson(fileName, '{}');

    expect(getShareOptions().url.split('/').at(-1)).toBe(expectedName);
  });

  it('resolves when the user cancels', async () => {
    Share.open.mockImplementation(async ({failOnCancel = true}) => {
      if (failOnCancel) throw new Error('User did not share');
    });

    await expect(fileSharer.shareJson('backup.json', '{}')).resolves.toBeUndefined();
  });

  it('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('activityError'));

    await expect(fileSharer.shareJson('backup.json', '{}')).rejects.toThrow('activityError');
  });
});

describe('clearCache', () => {
  it('resolves when there is nothing to delete', async () => {
    await expect(fileSharer.clearCache()).resolves.toBeUndefined();
  });

  it('deletes exports', async () => {
    await fileSharer.shareJson('backup.json', '{}');

    await fileSharer.clearCache();

    expect(listFilePaths()).toEqual([]);
  });

  it('keeps files that the system stores in the cache directory', async () => {
    resetFiles({'/cache/Cache.db': ''});

    await fileSharer.clearCache();

    expect(listFilePaths()).toEqual(['/cache/Cache.db']);
  });
});
