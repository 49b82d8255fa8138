import type {Clock} from '../../platform/Clock';

/** Smaller differences between the two clocks are jitter, not sleep. */
const MIN_SLEEP_MS = 50;

/**
 * Monotonic time that includes device sleep. The wall clock measures sleep only while the app is not active,
 * so a change of the system time in the foreground has no effect.
 */
export class SleepAwareClock {
  private sleepOffsetMs = 0;
  private lastMonotonicTimeMs: number;
  private lastWallTimeMs: number;

  constructor(
    private readonly clock: Clock,
    private isAppActive: boolean,
  ) {
    this.lastMonotonicTimeMs = clock.getMonotonicTimeMs();
    this.lastWallTimeMs = clock.getWallTimeMs();
  }

  /** Returns whole milliseconds, so that all timer arithmetic is exact. */
  readTimeMs(): number {
    const monotonicTimeMs = this.clock.getMonotonicTimeMs();
    const wallTimeMs = this.clock.getWallTimeMs();
    const sleepMs = wallTimeMs - this.lastWallTimeMs - (monotonicTimeMs - this.lastMonotonicTimeMs);
    if (!this.isAppActive && sleepMs > MIN_SLEEP_MS) {
      this.sleepOffsetMs += sleepMs;
    }
    this.lastMonotonicTimeMs = monotonicTimeMs;
    this.lastWallTimeMs = wallTimeMs;
    return Math.round(monotonicTimeMs + this.sleepOffsetMs);
  }

  setAppActive(isAppActive: boolean): void {
    // Accounts for the time up to now under the previous status.
    this.readTimeMs();
    this.isAppActive = isAppActive;
  }
}
