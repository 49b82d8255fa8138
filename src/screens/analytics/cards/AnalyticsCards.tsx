import {memo, type ReactElement, useDeferredValue, useMemo} from 'react';

import {StatsCard} from '../../../components/StatsCard';
import type {Analytics} from '../../../domain/analytics/computeAnalytics';
import {
  formatAsAverage,
  formatAsCount,
  formatAsPercent,
  formatWinRate,
} from '../../../domain/analytics/statisticFormats';
import type {ScoutingEvent} from '../../../domain/scouting/scoutingEvent';
import {BreakoutDiagram} from '../diagrams/BreakoutDiagram';
import {BunkerDiagram, GapDiagram, LaneDiagram, ZoneDiagram} from '../diagrams/itemDiagrams';
import {SecondaryDiagram} from '../diagrams/SecondaryDiagram';
import {StatisticCard} from './StatisticCard';

const NO_PLAYERS_MESSAGE = 'No player was placed at a bunker in these points.';

interface CardProps {
  event: ScoutingEvent;
  analytics: Analytics;
}

/** The cards in the first viewport render at once, and the others in the background. */
export const AnalyticsCards = memo(function AnalyticsCards({event, analytics}: CardProps) {
  const props = useMemo(() => ({event, analytics}), [event, analytics]);
  const deferredProps = useDeferredValue<CardProps | null>(props, null);
  return (
    <>
      <SummaryCard {...props} />
      <StatisticCard
        event={event}
        title="Breakout occupancy"
        caption="Points with a player in each bunker"
        emptyMessage={NO_PLAYERS_MESSAGE}
        statistics={analytics.occupancy}
        color="accent"
        renderDiagram={diagramProps => <BunkerDiagram {...diagramProps} />}
      />
      {deferredProps && (
        <>
          <ShootingCards {...deferredProps} />
          <MovementCards {...deferredProps} />
          <ResultCards {...deferredProps} />
        </>
      )}
    </>
  );
});

function SummaryCard({analytics}: CardProps): ReactElement {
  const winRate = formatAsPercent(analytics.winRate);
  return (
    <StatsCard
      stats={[
        {label: 'Points scouted', value: String(analytics.points.length)},
        {label: `Won ${winRate.counts}`, value: winRate.value, color: 'accent'},
        {label: 'Out per break', value: formatAsAverage(analytics.breakEliminations).value},
      ]}
    />
  );
}

const ShootingCards = memo(function ShootingCards({event, analytics}: CardProps) {
  return (
    <>
      <StatisticCard
        event={event}
        title="Lane effectiveness"
        caption="Kills out of the lanes shot at each target"
        emptyMessage="No lane was recorded in these points."
        statistics={analytics.laneEffectiveness}
        color="break"
        renderDiagram={diagramProps => <LaneDiagram {...diagramProps} />}
      />
      <StatisticCard
        event={event}
        title="Break kills by gap"
        caption="The scouted team’s own players shot on the break"
        emptyMessage="None of the scouted team’s own players was shot on the break."
        statistics={analytics.breakKills}
        color="error"
        formatRatio={formatAsCount}
        renderDiagram={diagramProps => <GapDiagram {...diagramProps} />}
      />
      <StatisticCard
        event={event}
        title="Break survival"
        caption="Players who got there alive, lowest first"
        emptyMessage={NO_PLAYERS_MESSAGE}
        statistics={analytics.breakSurvival}
        color="live"
        renderDiagram={diagramProps => <BunkerDiagram {...diagramProps} />}
      />
    </>
  );
});

const MovementCards = memo(function MovementCards({event, analytics}: CardProps) {
  const hasZones = event.layout.zones.length > 0;
  return (
    <>
      <StatisticCard
        event={event}
        title="Secondary paths"
        caption="The top 10 moves after the break"
        emptyMessage="No secondary was recorded in these points."
        statistics={analytics.secondaryPaths}
        color="teamB"
        formatRatio={formatAsCount}
        isExpanded
        renderDiagram={diagramProps => <SecondaryDiagram {...diagramProps} />}
      />
      <StatisticCard
        event={event}
        title="Run-and-gun frequency"
        caption="Points with a run-and-gun, by end and zone"
        statistics={[...analytics.runAndGunBySide, ...analytics.runAndGunByZone]}
        color="accent"
        renderDiagram={diagramProps =>
          hasZones && (
            <ZoneDiagram
              {...diagramProps}
              statistics={analytics.runAndGunByZone}
              formatRatio={formatAsPercent}
            />
          )
        }
      />
      <StatisticCard
        event={event}
        title="Players per zone"
        caption="Average players per point, off the break"
        emptyMessage="This event’s layout has no zones. Add them to the layout to see where the players go."
        statistics={hasZones ? analytics.zonePlayers : []}
        color="halftime"
        formatRatio={formatAsAverage}
        renderDiagram={diagramProps => <ZoneDiagram {...diagramProps} formatRatio={formatAsAverage} />}
      />
    </>
  );
});

const ResultCards = memo(function ResultCards({event, analytics}: CardProps) {
  return (
    <>
      <StatisticCard
        event={event}
        title="Common breakouts"
        caption="The top 5. The field shows the first."
        emptyMessage="No player was placed in these points."
        statistics={analytics.breakouts}
        color="accent"
        formatNote={breakout => formatWinRate(breakout.winRate)}
        renderDiagram={({layout, maxWidth, maxHeight}) => (
          <BreakoutDiagram
            layout={layout}
            maxWidth={maxWidth}
            maxHeight={maxHeight}
            breakout={analytics.breakouts[0] ?? null}
          />
        )}
      />
      <StatisticCard
        event={event}
        title="Repeated breakouts"
        caption="How often the next point has the same breakout"
        statistics={[analytics.repeatAfterWin, analytics.repeatAfterLoss]}
        color="accent"
      />
      <StatisticCard
        event={event}
        title="Point win %"
        caption="Points won, out of those won or lost"
        statistics={[analytics.winRate, ...analytics.winRateBySide]}
        color="live"
      />
    </>
  );
});
