import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Appearance} from 'react-native';
import {AudioContext, AudioManager} from 'react-native-audio-api';

import type {Adapters} from '../Adapters';
import {systemClock} from '../Clock';
import {systemAppLifecycle} from '../systemAppLifecycle';
import {filePicker} from './filePicker';
import {fileSharer} from './fileSharer';
import {imageCapture} from './imageCapture';
import {imagePicker} from './imagePicker';

// "playback" ignores the silent switch, and "mixWithOthers" leaves the user's music playing.
// iOS applies the options asynchronously, so they are set at launch, well before the first context resumes.
AudioManager.setAudioSessionOptions({
  iosCategory: 'playback',
  iosMode: 'default',
  iosOptions: ['mixWithOthers'],
});

export const nativeAdapters: Adapters = {
  // JSI mode needs manual linking on Android.
  createDatabaseAdapter: async options => new SQLiteAdapter({...options, dbName: 'paintball', jsi: false}),
  createAudioContext: () => new AudioContext(),
  clock: systemClock,
  appLifecycle: systemAppLifecycle,
  keepAwake: {setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake())},
  setColorScheme: scheme => Appearance.setColorScheme(scheme),
  imageCapture,
  imagePicker,
  fileSharer,
  filePicker,
};
