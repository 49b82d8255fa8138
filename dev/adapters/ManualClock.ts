import type {CancelTimeout, Clock} from '../../src/platform/Clock';

interface Timeout {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when it is told to. */
export class ManualClock implements Clock {
  private monotonicTimeMs = 0;
  private readonly timeouts = new Set<Timeout>();

  constructor(private wallTimeMs: number) {}

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  getWallTimeMs(): number {
    return this.wallTimeMs;
  }

  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timeout = {dueMs: this.monotonicTimeMs + delayMs, callback};
    this.timeouts.add(timeout);
    return () => this.timeouts.delete(timeout);
  }

  /** Advances both clocks, and runs each timeout at its due time. */
  advanceTime(durationMs: number): void {
    const endMs = this.monotonicTimeMs + durationMs;
    for (let timeout = this.findNextTimeout(endMs); timeout; timeout = this.findNextTimeout(endMs)) {
      this.timeouts.delete(timeout);
      this.blockThread(Math.max(0, timeout.dueMs - this.monotonicTimeMs));
      timeout.callback();
    }
    this.blockThread(endMs - this.monotonicTimeMs);
  }

  /** Advances both clocks without running timeouts. */
  blockThread(durationMs: number): void {
    this.monotonicTimeMs += durationMs;
    this.wallTimeMs += durationMs;
  }

  /** Moves only the wall clock, as device sleep or a change of the system time does. */
  shiftWallTime(offsetMs: number): void {
    this.wallTimeMs += offsetMs;
  }

  private findNextTimeout(endMs: number): Timeout | undefined {
    return [...this.timeouts]
      .filter(timeout => timeout.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }
}
