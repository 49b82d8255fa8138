import {Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {FileSystem, listFilePaths, resetFiles} from '../../../test/fakeFileAccess';
import {clearCache} from './fileCache';
import {imageCapture} from './imageCapture';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}, PixelRatio: {get: () => 3}}));
jest.mock('react-native-file-access', () => jest.requireActual('../../../test/fakeFileAccess'));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const VIEW = {};
const SIZE = {width: 1080, height: 1350};

beforeEach(() => {
  jest.useFakeTimers();
  resetFiles({'/tmp/capture.png': 'pixels'});
  captureRef.mockReset().mockResolvedValue('/tmp/capture.png');
});

afterEach(() => jest.useRealTimers());

it.each([
  ['ios', {width: 360, height: 450}],
  ['android', {width: 1080, height: 1350}],
])('converts the pixel size to the units of %s', async (platform, expectedSize) => {
  Platform.OS = platform;

  await imageCapture.captureView(VIEW, SIZE);

  expect(captureRef).toHaveBeenCalledWith(VIEW, expect.objectContaining(expectedSize));
});

it('returns the URI of the captured image', async () => {
  const uri = await imageCapture.captureView(VIEW, SIZE);

  expect(await FileSystem.readFile(uri)).toBe('pixels');
});

it('rejects when captureRef throws synchronously', async () => {
  captureRef.mockImplementation(() => {
    throw new Error('RNViewShot is undefined');
  });

  await expect(imageCapture.captureView(VIEW, SIZE)).rejects.toThrow('RNViewShot is undefined');
});

it('rejects when captureRef is pending for 15 s', async () => {
  captureRef.mockReturnValue(new Promise(() => {}));

  const capture = imageCapture.captureView(VIEW, SIZE);
  jest.advanceTimersByTime(15_000);

  await expect(capture).rejects.toThrow('captureRef did not settle within 15000 ms');
});

it('leaves no file after clearCache', async () => {
  await imageCapture.captureView(VIEW, SIZE);

  await clearCache();

  expect(listFilePaths()).toEqual([]);
});

it('leaves no file after clearCache when the capture completes after its timeout', async () => {
  captureRef.mockReturnValue(new Promise(resolve => setTimeout(resolve, 20_000, '/tmp/capture.png')));
  await Promise.allSettled([imageCapture.captureView(VIEW, SIZE), jest.advanceTimersByTimeAsync(20_000)]);

  await clearCache();

  expect(listFilePaths()).toEqual([]);
});
