import {observer} from 'mobx-react-lite';

import {AppText} from '../../../components/AppText';
import {formatMatchup} from '../../../domain/match/matchLabels';
import {useMatchValue} from '../useMatchValue';

/** In split deck, names the match that has the next horn. */
export const NextMatchLabel = observer(function NextMatchLabel() {
  const matchup = useMatchValue(
    ({setup, phase, teamNames}) => setup.isSplitDeck && phase !== 'live' && formatMatchup(teamNames),
  );
  if (!matchup) return null;
  return (
    <AppText variant="bodyStrong" isCentered numberOfLines={1}>
      Next: {matchup}
    </AppText>
  );
});
