import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {useServices} from '../../../services/ServicesContext';
import {useAppNavigation} from '../../routes';
import {MatchSelector} from '../MatchSelector';
import {UndoButton} from '../UndoButton';
import {useMatchValue} from '../useMatchValue';
import {SummaryLayout} from './SummaryLayout';

/** The summary that replaces the clock at the end. Undo and Change can still alter the result. */
export const FreshSummary = observer(function FreshSummary() {
  const {matchStore, tapGuard} = useServices();
  const navigation = useAppNavigation();

  const [matchIndex, setMatchIndex] = useState(useMatchValue(({deck}) => deck.lastPlayedMatchIndex));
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
    <SummaryLayout
      match={match}
      changeableMatchIndex={matchIndex}
      matchSelector={
        matchStore.setup.isSplitDeck && <MatchSelector value={matchIndex} onChange={setMatchIndex} />
      }
      footer={footer}
    />
  );
});

const styles = StyleSheet.create({
  footer: {flexWrap: 'wrap'},
  action: {flexGrow: 2, minWidth: 100},
});
