import type {Adapters, KeepAwake} from '../../src/platform/Adapters';
import {systemAppLifecycle} from '../../src/platform/systemAppLifecycle';
import {hasFault} from '../previewParameters';
import {browserFileAdapters} from './browserFileAdapters';
import {createBrowserDatabaseAdapter} from './createBrowserDatabaseAdapter';
import {createPreviewClock} from './createPreviewClock';

function createAudioContext(): AudioContext {
  if (hasFault('audio')) throw new Error('AudioContext creation failed: fault=audio');
  return new AudioContext();
}

function createKeepAwake(): KeepAwake {
  let lockPromise: Promise<WakeLockSentinel | null> | null = null;
  return {
    setEnabled(isEnabled) {
      lockPromise?.then(lock => lock?.release());
      // Browsers refuse the lock to a hidden or headless page.
      lockPromise = isEnabled ? navigator.wakeLock.request().catch(() => null) : null;
    },
  };
}

export function createBrowserAdapters(): Adapters {
  return {
    ...browserFileAdapters,
    createDatabaseAdapter: createBrowserDatabaseAdapter,
    createAudioContext,
    clock: createPreviewClock(),
    appLifecycle: systemAppLifecycle,
    keepAwake: createKeepAwake(),
  };
}
