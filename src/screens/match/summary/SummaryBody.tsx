import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {StatsCard} from '../../../components/StatsCard';
import {
  formatEndReason,
  formatMatchTitle,
  formatWinner,
  getTeamNames,
  listMatchStats,
  MODE_LABELS,
} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import type {MatchSummary} from '../../../domain/match/matchResult';
import type {MatchIndex} from '../../../domain/match/matchSetup';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatLocalDate, toLocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import type {FinishedMatch} from '../../../stores/match/MatchRecordWriter';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import {ChangePointSheet} from '../ChangePointSheet';
import {FlagHoldBar} from '../FlagHoldBar';
import {ScoreLine} from '../ScoreLine';
import {getTeamColor} from '../teamColors';
import {PointLog} from './PointLog';

export function SummaryHeader({match}: {match?: FinishedMatch | null}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      title="Match summary"
      subtitle={
        match ? joinLabels([formatMatchTitle(match), formatLocalDate(toLocalDate(match.startedAt))]) : ' '
      }
      onBack={navigation.goBack}
      actions={
        match && (
          <IconButton
            icon="share-variant-outline"
            accessibilityLabel="Export"
            onPress={() => navigation.navigate('Export', {kind: 'match', matchId: match.id})}
          />
        )
      }
    />
  );
}

interface Props {
  match: MatchSummary;
  /** The match's index in the current run; null once its result is final. */
  changeableMatchIndex: MatchIndex | null;
}

export function SummaryBody({match, changeableMatchIndex}: Props): ReactElement {
  const {pointNoun} = MODE_LABELS[match.mode];
  return (
    <>
      <ResultCard match={match} />
      {MODE_TRAITS[match.mode].tracksFlag && (
        <Card>
          <FlagHoldBar
            segments={[
              {holder: 'A', durationMs: match.flagHoldAMs},
              {holder: 'B', durationMs: match.flagHoldBMs},
            ]}
          />
        </Card>
      )}
      <StatsCard stats={listMatchStats(match)} />
      {match.points.length > 0 && (
        <>
          <Row justify="space-between">
            <AppText role="heading" variant="overline">
              {pointNoun} by {pointNoun.toLowerCase()}
            </AppText>
            {changeableMatchIndex !== null && <ChangeButton matchIndex={changeableMatchIndex} />}
          </Row>
          <PointLog match={match} />
        </>
      )}
    </>
  );
}

function ResultCard({match}: {match: MatchSummary}): ReactElement {
  return (
    <Card style={styles.resultCard}>
      <Row justify="center">
        <Icon name={match.winner ? 'trophy' : 'scale-balance'} size={36} color={getTeamColor(match.winner)} />
      </Row>
      <AppText role="heading" variant="headline" isCentered>
        {formatWinner(match)}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {formatEndReason(match)}
      </AppText>
      <ScoreLine teamNames={getTeamNames(match)} score={{A: match.scoreA, B: match.scoreB}} />
    </Card>
  );
}

function ChangeButton({matchIndex}: {matchIndex: MatchIndex}): ReactElement {
  const {tapGuard} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Change"
        accessibilityHint="Gives the last point to either team or to nobody"
        icon="swap-horizontal"
        size="small"
        color="accent"
        onPress={tapGuard.guardHandler(() => setIsOpen(true))}
      />
      {isOpen && <ChangePointSheet matchIndex={matchIndex} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  resultCard: {gap: spacing.tiny, paddingHorizontal: spacing.small},
});
