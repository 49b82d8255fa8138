import {type ReactElement, useMemo, useState} from 'react';

import {type CardSection, CardSectionList} from '../../../components/CardSectionList';
import {RankingRow} from '../../../components/charts/RankingRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {StatsCard} from '../../../components/StatsCard';
import type {DrillSession} from '../../../domain/drill/drillSession';
import {
  computeDrillTotals,
  formatAverageRating,
  formatTrainingTime,
  groupSessionsByDay,
  listPresetTotals,
  listTrainingWeeks,
  type PresetTotals,
} from '../../../domain/drill/drillStats';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatCount} from '../../../domain/text/numbers';
import {formatDuration} from '../../../domain/time/duration';
import {formatRelativeDate, type LocalDate, toLocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import {useToday} from '../../common/useToday';
import {SessionRow} from './SessionRow';
import {WeeklyTimeCard} from './WeeklyTimeCard';

type Tab = 'sessions' | 'totals';
type HistoryItem = DrillSession | PresetTotals;

const TAB_OPTIONS = [
  {value: 'sessions', label: 'Sessions'},
  {value: 'totals', label: 'Totals per drill'},
] as const;

function listDaySections(sessions: DrillSession[], today: LocalDate): CardSection<HistoryItem>[] {
  return [...groupSessionsByDay(sessions)].map(([dayStartMs, daySessions]) => ({
    items: daySessions,
    renderHeading: () => (
      <SectionHeader
        title={formatRelativeDate(toLocalDate(dayStartMs), today)}
        detail={joinLabels([
          formatCount(daySessions.length, 'session'),
          formatDuration(computeDrillTotals(daySessions).totalMs),
        ])}
      />
    ),
  }));
}

function createTotalsSection(presetTotals: PresetTotals[]): CardSection<HistoryItem> {
  return {items: presetTotals, renderHeading: () => <SectionHeader title="Most trained" detail="All time" />};
}

export function DrillHistoryList({sessions}: {sessions: DrillSession[]}): ReactElement {
  const {drillSessionRepository, noticeStore, tapGuard} = useServices();
  const today = useToday();
  const [tab, setTab] = useState<Tab>('sessions');
  const presetTotals = useMemo(() => listPresetTotals(sessions), [sessions]);
  const weeks = useMemo(() => listTrainingWeeks(sessions, today), [sessions, today]);
  const sections = useMemo(
    () => (tab === 'sessions' ? listDaySections(sessions, today) : [createTotalsSection(presetTotals)]),
    [tab, sessions, presetTotals, today],
  );

  const deleteSession = useSave(async (session: DrillSession) => {
    await drillSessionRepository.deleteSession(session.id);
    noticeStore.showNotice('Session deleted', () => drillSessionRepository.saveSession(session));
  });

  function renderItem(item: HistoryItem): ReactElement {
    return 'rating' in item ? (
      <SessionRow session={item} onDelete={tapGuard.guardHandler(() => deleteSession(item))} />
    ) : (
      <PresetTotalsRow totals={item} longestMs={presetTotals[0]?.totalMs ?? 0} />
    );
  }

  const overview = (
    <>
      <OverallTotals sessions={sessions} />
      <WeeklyTimeCard weeks={weeks} />
    </>
  );
  const header = (
    <SegmentedControl accessibilityLabel="List" options={TAB_OPTIONS} value={tab} onChange={setTab} />
  );
  return <CardSectionList overview={overview} header={header} sections={sections} renderItem={renderItem} />;
}

function OverallTotals({sessions}: {sessions: DrillSession[]}): ReactElement {
  const totals = useMemo(() => computeDrillTotals(sessions), [sessions]);
  return (
    <StatsCard
      stats={[
        {label: 'Sessions', value: String(totals.sessionCount)},
        {label: 'Time trained', value: formatTrainingTime(totals.totalMs), color: 'accent'},
        {label: 'Rating', value: formatAverageRating(totals)},
      ]}
    />
  );
}

function PresetTotalsRow({totals, longestMs}: {totals: PresetTotals; longestMs: number}): ReactElement {
  return (
    <RankingRow
      title={totals.presetName}
      figure={formatDuration(totals.totalMs)}
      share={totals.totalMs / Math.max(1, longestMs)}
      caption={joinLabels([
        formatCount(totals.sessionCount, 'session'),
        formatCount(totals.roundCount, 'round'),
        `rated ${formatAverageRating(totals)}`,
      ])}
    />
  );
}
