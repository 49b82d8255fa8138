import {openDatabase} from '../src/database/openDatabase';
import {createServices} from '../src/services/createServices';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakeAudioDevice} from './FakeAudioDevice';
import {FakeClock} from './FakeClock';
import {createTestStorage} from './TestStorage';

/**
 * Returns fake adapters, with the `audioDevice` and `storage` behind them.
 * `records` are write operations to store first. Any other option replaces the adapter of its name.
 */
export async function createTestAdapters({
  records = [],
  storage = createTestStorage(),
  clock = new FakeClock(),
  ...overrides
} = {}) {
  if (records.length > 0) {
    const database = await openDatabase(storage.createAdapter);
    await database.writeBatch(records);
  }
  const audioDevice = new FakeAudioDevice(clock);
  return {
    storage,
    audioDevice,
    clock,
    createDatabaseAdapter: storage.createAdapter,
    createAudioContext: audioDevice.createContext,
    appLifecycle: new FakeAppLifecycle(),
    keepAwake: {
      isEnabled: false,
      setEnabled(isEnabled) {
        this.isEnabled = isEnabled;
      },
    },
    setColorScheme: jest.fn(),
    imageCapture: {captureView: jest.fn().mockResolvedValue('file:///cache/capture.png')},
    imagePicker: {pickImage: jest.fn().mockResolvedValue(null)},
    filePicker: {pickFile: jest.fn().mockResolvedValue(null)},
    fileSharer: {
      shareImages: jest.fn().mockResolvedValue(undefined),
      shareJson: jest.fn().mockResolvedValue(undefined),
      clearCache: jest.fn().mockResolvedValue(undefined),
    },
    ...overrides,
  };
}

/** Returns the services, which include the fake adapters. */
export async function createTestServices(options = {}) {
  return createServices(await createTestAdapters(options));
}

/** Resolves once the writes queued so far have finished: the write queue is first in, first out. */
export async function waitForWrites(services) {
  await services.settingsStore.updateSettings({});
}

/** Simulates process death, and a launch on the same storage after `downtimeMs`. */
export async function relaunchServices(services, downtimeMs = 0) {
  await waitForWrites(services);
  return createTestServices({
    storage: services.storage,
    clock: new FakeClock(services.clock.getWallTimeMs() + downtimeMs),
  });
}
