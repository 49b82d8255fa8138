import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {useServices} from '../../../services/ServicesContext';
import {useAppNavigation} from '../../routes';
import {MatchSelector} from '../MatchSelector';
import {UndoButton} from '../UndoButton';
import {useMatchValue} from '../useMatchValue';
import {SummaryBody, SummaryHeader} from './SummaryBody';

/** The summary that replaces the clock at the end. Undo and Change can still alter the result. */
export const FreshSummary = observer(function FreshSummary() {
  const {matchStore, tapGuard} = useServices();
  const navigation = useAppNavigation();
  const {hasColumns} = useScreenLayout();
  const [matchIndex, setMatchIndex] = useState(useMatchValue(({deck}) => deck.lastPointIndex));
  const match = matchStore.finishedMatches[matchIndex];
  if (!match) return null;

  const footer = (
    <Row align="stretch" style={styles.footer}>
      <UndoButton />
      <Button
        label="Rematch"
        onPress={tapGuard.guardHandler(() => matchStore.startMatch(matchStore.setup))}
        style={styles.action}
      />
      <Button
        label="Done"
        fill="accent"
        onPress={tapGuard.guardHandler(navigation.goBack)}
        style={styles.action}
      />
    </Row>
  );
  return (
    <Screen
      backdropColor={match.winner ? `team${match.winner}` : 'accent'}
      header={<SummaryHeader match={match} />}
      footer={footer}
      isFullWidth={hasColumns}
    >
      {matchStore.setup.isSplitDeck && <MatchSelector value={matchIndex} onChange={setMatchIndex} />}
      <SummaryBody match={match} changeableMatchIndex={matchIndex} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  footer: {flexWrap: 'wrap'},
  action: {flexGrow: 2, minWidth: 100},
});
