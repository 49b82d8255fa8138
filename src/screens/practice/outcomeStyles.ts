import type {Outcome} from '../../domain/practice/practicePoint';
import type {ToneColor} from '../../theme/createColors';

export const OUTCOME_STYLES: Record<Outcome, {label: string; color: ToneColor}> = {
  won: {label: 'Won', color: 'live'},
  lost: {label: 'Lost', color: 'error'},
  neutral: {label: 'Neutral', color: 'secondaryText'},
};
