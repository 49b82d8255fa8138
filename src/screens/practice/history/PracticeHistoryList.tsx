import {type ReactElement, useMemo, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {type CardSection, CardSectionList} from '../../../components/CardSectionList';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {StatsCard} from '../../../components/StatsCard';
import {SwipeToDelete} from '../../../components/SwipeToDelete';
import {type Breakout, listBreakouts} from '../../../domain/practice/breakouts';
import type {PracticePoint} from '../../../domain/practice/practicePoint';
import {
  computePracticeStats,
  formatAverageDuration,
  formatPracticeStats,
  formatWinPercent,
  groupPointsByDay,
  listTrendDays,
  type PracticeDay,
} from '../../../domain/practice/practiceStats';
import {formatRelativeDate, type LocalDate} from '../../../domain/time/localDate';
import {useServices} from '../../../services/ServicesContext';
import {useToday} from '../../common/useToday';
import {EditPointSheet} from '../log/EditPointSheet';
import {PointRow} from '../PointRow';
import {usePointDeletion} from '../usePointDeletion';
import {BreakoutRow} from './BreakoutRow';
import {TrendCard} from './TrendCard';

type Tab = 'points' | 'breakouts';
type HistoryItem = PracticePoint | Breakout;

const TAB_OPTIONS = [
  {value: 'points', label: 'Points'},
  {value: 'breakouts', label: 'Breakouts'},
] as const;

function createDaySection(day: PracticeDay, today: LocalDate): CardSection<HistoryItem> {
  return {
    items: day.points,
    renderHeading: () => (
      <SectionHeader title={formatRelativeDate(day.date, today)} detail={formatPracticeStats(day.stats)} />
    ),
  };
}

function createBreakoutSection(breakouts: Breakout[]): CardSection<HistoryItem> {
  return {
    items: breakouts,
    renderHeading: () => <SectionHeader title="Which breakouts work" detail="Tap to filter" />,
  };
}

export function PracticeHistoryList({allPoints}: {allPoints: PracticePoint[]}): ReactElement {
  const {tapGuard} = useServices();
  const today = useToday();
  const deletePoint = usePointDeletion();
  const [tab, setTab] = useState<Tab>('points');
  const [breakoutId, setBreakoutId] = useState<string | null>(null);
  const [editedPoint, setEditedPoint] = useState<PracticePoint | null>(null);

  const needsBreakouts = tab === 'breakouts' || breakoutId !== null;
  const breakouts = useMemo(
    () => (needsBreakouts ? listBreakouts(allPoints) : []),
    [needsBreakouts, allPoints],
  );
  const breakout = breakouts.find(({id}) => id === breakoutId);
  const points = breakout?.points ?? allPoints;
  const days = useMemo(() => groupPointsByDay(points), [points]);
  const sections = useMemo(
    () =>
      tab === 'points' ? days.map(day => createDaySection(day, today)) : [createBreakoutSection(breakouts)],
    [tab, days, breakouts, today],
  );

  function toggleFilter({id}: Breakout): void {
    setBreakoutId(id === breakoutId ? null : id);
    setTab('points');
  }

  function renderItem(item: HistoryItem): ReactElement {
    return 'outcome' in item ? (
      <SwipeToDelete onDelete={() => deletePoint(item)}>
        <PointRow point={item} onPress={tapGuard.guardHandler(() => setEditedPoint(item))} />
      </SwipeToDelete>
    ) : (
      <BreakoutRow breakout={item} isSelected={item === breakout} onPress={() => toggleFilter(item)} />
    );
  }

  const overview = (
    <>
      {breakout && <FilterChip label={breakout.label} onClear={() => setBreakoutId(null)} />}
      <PracticeTotals points={points} />
      <TrendCard days={listTrendDays(days)} today={today} />
    </>
  );
  const header = (
    <>
      <SegmentedControl accessibilityLabel="List" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'breakouts' && breakouts.length === 0 && (
        <AppText color="secondaryText" isCentered>
          Tag where each player went when you log a rep, and your breakouts are compared here.
        </AppText>
      )}
    </>
  );
  return (
    <>
      <CardSectionList
        overview={overview}
        header={header}
        sections={sections}
        scrollResetKey={breakout?.id}
        renderItem={renderItem}
      />
      {editedPoint && <EditPointSheet point={editedPoint} onClose={() => setEditedPoint(null)} />}
    </>
  );
}

function FilterChip({label, onClear}: {label: string; onClear: () => void}): ReactElement {
  return (
    <Row>
      <Chip
        label={label}
        accessibilityLabel={`Clear filter: ${label}`}
        icon="filter-variant"
        trailingIcon="close"
        isSelected
        onPress={onClear}
      />
    </Row>
  );
}

function PracticeTotals({points}: {points: PracticePoint[]}): ReactElement {
  const stats = useMemo(() => computePracticeStats(points), [points]);
  return (
    <StatsCard
      stats={[
        {label: 'Points', value: String(stats.pointCount)},
        {label: 'Won', value: formatWinPercent(stats), color: 'accent'},
        {label: 'Average point', value: formatAverageDuration(stats)},
      ]}
    />
  );
}
