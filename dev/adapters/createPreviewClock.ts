import {type Clock, systemClock} from '../../src/platform/Clock';
import {getParameter} from '../previewParameters';
import {ManualClock} from './ManualClock';

const WALL_TIME_KEY = 'manualClockWallTimeMs';

/**
 * With `?clock=<ISO time>`, returns a clock that moves only on an "advance-time" event and keeps its time over a reload.
 * The browser's own timers, which drive layout, animation and storage, keep running.
 */
export function createPreviewClock(): Clock {
  const startTime = getParameter('clock');
  if (startTime === null || startTime === 'system') return systemClock;

  const clock = new ManualClock(Number(sessionStorage.getItem(WALL_TIME_KEY) ?? Date.parse(startTime)));
  addEventListener('advance-time', event => {
    clock.advanceTime((event as CustomEvent<number>).detail);
    sessionStorage.setItem(WALL_TIME_KEY, String(clock.getWallTimeMs()));
  });
  return clock;
}
