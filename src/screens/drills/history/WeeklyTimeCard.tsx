import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {BarPlot} from '../../../components/charts/BarPlot';
import {ChartCard} from '../../../components/charts/ChartCard';
import type {TrainingPeriod} from '../../../domain/drill/drillStats';
import {formatDuration, MINUTE_MS} from '../../../domain/time/duration';
import {formatShortDate} from '../../../domain/time/formatShortDate';

const MIN_AXIS_MINUTES = 10;

/** `weeks` are oldest first, and end with the current week. */
export function WeeklyTimeCard({weeks}: {weeks: TrainingPeriod[]}): ReactElement {
  const minutes = weeks.map(week => week.totalMs / MINUTE_MS);
  const [, maxMinutes = MIN_AXIS_MINUTES] = scaleLinear()
    .domain([0, Math.max(MIN_AXIS_MINUTES, ...minutes)])
    .nice(4)
    .domain();
  const currentWeek = weeks.at(-1);
  const formatWeek = (week: TrainingPeriod): string =>
    week === currentWeek ? 'This week' : formatShortDate(week.startDate);
  return (
    <ChartCard
      title="Minutes per week"
      headline={
        <AppText variant="bodyStrong" color="accent">
          {`${formatDuration(currentWeek?.totalMs ?? 0)} this week`}
        </AppText>
      }
      accessibilityLabel={`Training time by week: ${weeks.map(week => `${formatWeek(week)} ${formatDuration(week.totalMs)}`).join(', ')}`}
      valueLabels={[maxMinutes, maxMinutes / 2, 0].map(String)}
      timeLabels={weeks.filter((week, index) => index === 0 || week === currentWeek).map(formatWeek)}
    >
      <BarPlot values={minutes} domain={[0, maxMinutes]} />
    </ChartCard>
  );
}
