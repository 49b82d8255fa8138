import type {Adapters, KeepAwake} from '../../src/platform/Adapters';
import {type Clock, systemClock} from '../../src/platform/Clock';
import type {CueAudioContext} from '../../src/platform/CueAudioContext';
import {systemAppLifecycle} from '../../src/platform/systemAppLifecycle';
import {hasFault} from '../previewParameters';
import {browserFileAdapters} from './browserFileAdapters';
import {createBrowserDatabaseAdapter} from './createBrowserDatabaseAdapter';
import {createPreviewClock} from './createPreviewClock';
import {createSilentAudioContext} from './createSilentAudioContext';

function createAudioContext(clock: Clock): CueAudioContext {
  if (hasFault('audio')) throw new Error('AudioContext creation failed: fault=audio');
  return clock === systemClock ? new AudioContext() : createSilentAudioContext(clock);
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

/** React calls this in a layout effect, so an error reaches the error boundary. */
function setColorScheme(scheme: 'dark' | 'light'): void {
  if (hasFault('render')) throw new Error('setColorScheme failed: fault=render');
  document.documentElement.style.setProperty('color-scheme', scheme);
}

export function createBrowserAdapters(): Adapters {
  const clock = createPreviewClock();
  return {
    ...browserFileAdapters,
    createDatabaseAdapter: options => createBrowserDatabaseAdapter(options, clock.getWallTimeMs()),
    createAudioContext: () => createAudioContext(clock),
    clock,
    appLifecycle: systemAppLifecycle,
    keepAwake: createKeepAwake(),
    setColorScheme,
  };
}
