import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect} from 'react';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import type {MatchRecord} from '../../../domain/match/matchRecord';
import {createRematchSetup} from '../../../domain/match/matchSetup';
import {useServices} from '../../../services/ServicesContext';
import {PendingScreen} from '../../common/PendingScreen';
import {useQuery} from '../../common/useQuery';
import type {ScreenProps} from '../../routes';
import {useMatchDeletion} from '../useMatchDeletion';
import {useMatchStart} from '../useMatchStart';
import {SummaryLayout} from './SummaryLayout';

/** The summary of a stored match. */
export const MatchSummaryScreen = observer(function MatchSummaryScreen({
  navigation,
  route,
}: ScreenProps<'MatchSummary'>) {
  const {matchId} = route.params;
  const {matchRepository, matchStore, tapGuard} = useServices();
  const query = useQuery(() => matchRepository.observeMatch(matchId), [matchRepository, matchId]);
  // A match of the current run is read from the store, because its save may have failed.
  const matchIndex = matchStore.findMatchIndex(matchId);
  const match = matchIndex === null ? query.value : matchStore.finishedMatches[matchIndex];
  const isOtherMatchRunning = matchIndex !== null && matchStore.status === 'running';

  useEffect(() => {
    // The match was deleted, or "Change" has reopened it.
    if (match === null) navigation.goBack();
  }, [match, navigation]);

  if (!match) return <PendingScreen title="Match summary" query={query} />;

  const clockButton = (
    <Button
      label="Back to the clock"
      fill="accent"
      onPress={tapGuard.guardHandler(() => navigation.popTo('MatchClock'))}
    />
  );
  return (
    <SummaryLayout
      match={match}
      changeableMatchIndex={matchIndex}
      footer={isOtherMatchRunning ? clockButton : query.value && <RecordActions record={query.value} />}
    />
  );
});

function RecordActions({record}: {record: MatchRecord}): ReactElement {
  const startMatch = useMatchStart();
  const deleteMatch = useMatchDeletion();
  return (
    <Row align="stretch">
      <Button
        label="Delete"
        icon="trash-can-outline"
        color="error"
        onPress={() => deleteMatch(record)}
        style={layoutStyles.fill}
      />
      <Button
        label="Rematch"
        icon="play"
        fill="accent"
        onPress={() => startMatch(createRematchSetup(record))}
        style={layoutStyles.fill}
      />
    </Row>
  );
}
