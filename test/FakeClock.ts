import {ManualClock} from '../dev/adapters/ManualClock';

export const START_WALL_TIME_MS = Date.UTC(2027, 2, 13, 15);

export class FakeClock extends ManualClock {
  constructor(wallTimeMs = START_WALL_TIME_MS) {
    super(wallTimeMs);
  }
}
