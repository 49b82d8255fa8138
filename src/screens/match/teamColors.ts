import type {TeamSide} from '../../domain/match/matchRecord';
import type {ToneColor} from '../../theme/createColors';

/** A null `team` is nobody. */
export function getTeamColor(team: TeamSide | null): ToneColor {
  return team === null ? 'secondaryText' : `team${team}`;
}
