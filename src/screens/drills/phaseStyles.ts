import type {DrillPhase, DrillState} from '../../domain/drill/drillRun';
import type {ToneColor} from '../../theme/createColors';

/** No phase uses the accent, which in some themes equals another phase's color. */
export const PHASE_STYLES: Record<DrillPhase, {label: string; color: ToneColor}> = {
  prep: {label: 'Prep', color: 'break'},
  work: {label: 'Work', color: 'live'},
  rest: {label: 'Rest', color: 'teamB'},
  done: {label: 'Done', color: 'halftime'},
};

export function getDrillColor({phase, isPaused}: DrillState): ToneColor {
  return isPaused ? 'secondaryText' : PHASE_STYLES[phase].color;
}
