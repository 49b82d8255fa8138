import type {Clock} from '../platform/Clock';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Counts two taps within 400 ms once. All guarded controls share it, because a tap can replace the control under the finger. */
export class TapGuard {
  private lastTapMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Returns a handler that calls `handleTap` unless a guarded tap was accepted less than 400 ms earlier. */
  guardHandler<Arguments extends unknown[]>(
    handleTap: (...args: Arguments) => unknown,
  ): (...args: Arguments) => void {
    return (...args) => {
      const nowMs = this.clock.getMonotonicTimeMs();
      if (nowMs - this.lastTapMs < DOUBLE_TAP_INTERVAL_MS) return;
      this.lastTapMs = nowMs;
      handleTap(...args);
    };
  }
}
