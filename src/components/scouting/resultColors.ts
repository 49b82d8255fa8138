import type {PointResult} from '../../domain/scouting/scoutPoint';
import type {ToneColor} from '../../theme/createColors';

export const RESULT_COLORS: Record<PointResult, ToneColor> = {
  won: 'live',
  lost: 'error',
  noPoint: 'secondaryText',
};
