import type {Clock} from '../platform/Clock';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Counts two taps within 400 ms once. All guarded controls share it, because a tap can replace the control under the finger. */
export class TapGuard {
  private blockedAtMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Returns a handler that calls `handleTap` unless taps are blocked, and then blocks them. */
  guardHandler<Arguments extends unknown[]>(
    handleTap: (...args: Arguments) => unknown,
  ): (...args: Arguments) => void {
    return (...args) => {
      if (this.clock.getMonotonicTimeMs() - this.blockedAtMs < DOUBLE_TAP_INTERVAL_MS) return;
      this.blockTaps();
      handleTap(...args);
    };
  }

  /** Blocks the guarded controls for 400 ms. Call it when they appear without a guarded tap. */
  blockTaps(): void {
    this.blockedAtMs = this.clock.getMonotonicTimeMs();
  }
}
