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
      if (this.clock.getMonotonicTimeMs() - this.lastTapMs < DOUBLE_TAP_INTERVAL_MS) return;
      this.recordTap();
      handleTap(...args);
    };
  }

  /** Blocks the guarded controls for 400 ms. An unguarded control calls it when its tap uncovers them. */
  recordTap(): void {
    this.lastTapMs = this.clock.getMonotonicTimeMs();
  }
}
