import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AudioContext, AudioManager} from 'react-native-audio-api';

import type {Adapters} from '../Adapters';
import {systemClock} from '../Clock';
import type {FileAdapters} from '../FileAdapters';
import {systemAppLifecycle} from '../systemAppLifecycle';

export const nativeAdapters: Omit<Adapters, keyof FileAdapters> = {
  // JSI mode needs manual linking on Android.
  createDatabaseAdapter: async options => new SQLiteAdapter({...options, dbName: 'paintball', jsi: false}),
  createAudioContext() {
    // "playback" ignores the silent switch, and "mixWithOthers" leaves the user's music playing.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: ['mixWithOthers'],
    });
    return new AudioContext();
  },
  clock: systemClock,
  appLifecycle: systemAppLifecycle,
  keepAwake: {setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake())},
};
