import type {PatternName} from '../../theme/palettes';
import {DORITOS, HORN, LANES, NETTING, SNAKE} from './fieldPatterns';
import {CHEVRONS, TIGER} from './jerseyPatterns';
import {DRIPS, HOPPER, SPLATTER, STREAMS} from './paintPatterns';
import type {PatternLayer} from './patternLayer';

/** The layers of each pattern, from back to front. */
export const PATTERNS: Record<PatternName, readonly PatternLayer[]> = {
  streams: STREAMS,
  splatter: SPLATTER,
  drips: DRIPS,
  hopper: HOPPER,
  netting: NETTING,
  doritos: DORITOS,
  snake: SNAKE,
  lanes: LANES,
  horn: HORN,
  chevrons: CHEVRONS,
  tiger: TIGER,
};
