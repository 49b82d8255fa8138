import {type ReactElement, useState} from 'react';

import {AdaptiveColumns} from '../../../components/AdaptiveColumns';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SectionHeader} from '../../../components/SectionHeader';
import {StatsCard} from '../../../components/StatsCard';
import {formatMatchTitle, listMatchStats, MODE_LABELS} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import type {MatchSummary} from '../../../domain/match/matchResult';
import type {MatchIndex} from '../../../domain/match/matchSetup';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatLocalDate, toLocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import type {FinishedMatch} from '../../../stores/match/MatchRecordWriter';
import {useAppNavigation} from '../../routes';
import {ChangePointSheet} from '../ChangePointSheet';
import {FlagHoldBar} from '../FlagHoldBar';
import {LastPointRow} from '../LastPointRow';
import {PointLog} from './PointLog';
import {ResultCard} from './ResultCard';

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
  const details = (
    <>
      {changeableMatchIndex !== null && <LastPointChange matchIndex={changeableMatchIndex} />}
      {MODE_TRAITS[match.mode].tracksFlag && <FlagHoldCard match={match} />}
      <StatsCard stats={listMatchStats(match)} />
      {match.points.length > 0 && (
        <>
          <SectionHeader title={`${pointNoun} by ${pointNoun.toLowerCase()}`} />
          <PointLog match={match} />
        </>
      )}
    </>
  );
  return <AdaptiveColumns first={<ResultCard match={match} />} second={details} />;
}

function FlagHoldCard({match}: {match: MatchSummary}): ReactElement {
  return (
    <Card>
      <FlagHoldBar
        segments={[
          {holder: 'A', durationMs: match.flagHoldAMs},
          {holder: 'B', durationMs: match.flagHoldBMs},
        ]}
      />
    </Card>
  );
}

function LastPointChange({matchIndex}: {matchIndex: MatchIndex}): ReactElement {
  const {tapGuard} = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LastPointRow matchIndex={matchIndex} onPress={tapGuard.guardHandler(() => setIsOpen(true))} />
      {isOpen && <ChangePointSheet matchIndex={matchIndex} onClose={() => setIsOpen(false)} />}
    </>
  );
}
