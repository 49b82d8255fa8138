import type {ReactElement, ReactNode} from 'react';

import {Card} from '../../../components/Card';
import {ColumnsScreen} from '../../../components/ColumnsScreen';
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
import type {FinishedMatch} from '../../../stores/match/MatchRecordWriter';
import {useAppNavigation} from '../../routes';
import {listChangeablePoints} from '../changeablePoints';
import {FlagHoldBar} from '../FlagHoldBar';
import {getTeamColor} from '../teamColors';
import {PointChange} from './PointChange';
import {PointLog} from './PointLog';
import {ResultCard} from './ResultCard';

interface Props {
  match: FinishedMatch;
  /** The match's index in the current run; null once its result is final. */
  changeableMatchIndex: MatchIndex | null;
  /** Selects one match of a split deck. */
  matchSelector?: ReactNode;
  footer: ReactNode;
}

export function SummaryLayout({match, changeableMatchIndex, matchSelector, footer}: Props): ReactElement {
  const {pointNoun} = MODE_LABELS[match.mode];
  const details = (
    <>
      {changeableMatchIndex !== null &&
        listChangeablePoints(match).map(target => (
          <PointChange key={target.name} matchIndex={changeableMatchIndex} target={target} />
        ))}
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

  return (
    <ColumnsScreen
      backdropColor={match.winner ? getTeamColor(match.winner) : 'accent'}
      header={<SummaryHeader match={match} />}
      first={
        <>
          {matchSelector}
          <ResultCard match={match} />
        </>
      }
      second={details}
      footer={footer}
    />
  );
}

function SummaryHeader({match}: {match: FinishedMatch}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      title="Match summary"
      subtitle={joinLabels([formatMatchTitle(match), formatLocalDate(toLocalDate(match.startedAt))])}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="share-variant-outline"
          accessibilityLabel="Export"
          onPress={() => navigation.navigate('Export', {kind: 'match', matchId: match.id})}
        />
      }
    />
  );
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
