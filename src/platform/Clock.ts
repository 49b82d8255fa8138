export type CancelTimeout = () => void;

export interface Clock {
  /** Unaffected by changes of the system time, but frozen while the device sleeps. */
  getMonotonicTimeMs(): number;
  /** Milliseconds since the Unix epoch. */
  getWallTimeMs(): number;
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
}

// React Native provides this global, but its type definitions omit it.
declare const performance: {now(): number};

export const systemClock: Clock = {
  getMonotonicTimeMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
