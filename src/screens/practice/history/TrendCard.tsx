import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ChartCard} from '../../../components/charts/ChartCard';
import {LinePlot} from '../../../components/charts/LinePlot';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {
  formatWinPercent,
  getWinShare,
  type PracticeDay,
  TREND_DAY_COUNT,
} from '../../../domain/practice/practiceStats';
import {formatShortDate} from '../../../domain/time/formatShortDate';
import type {LocalDate} from '../../../domain/time/localDate';
import type {ToneColor} from '../../../theme/createColors';
import {spacing} from '../../../theme/layout';

function getChangeStyle(change: number): {icon: IconName; color: ToneColor} {
  if (change > 0) return {icon: 'trending-up', color: 'live'};
  if (change < 0) return {icon: 'trending-down', color: 'break'};
  return {icon: 'trending-neutral', color: 'text'};
}

/** `days` are oldest first. The arrow compares the last day with the one before it. */
export function TrendCard({days, today}: {days: PracticeDay[]; today: LocalDate}): ReactElement {
  const {isNarrow} = useScreenLayout();
  const lastDay = days.at(-1);
  if (!lastDay) {
    return (
      <Card>
        <AppText color="secondaryText">The trend starts with your first point won or lost.</AppText>
      </Card>
    );
  }

  const previousDay = days.at(-2) ?? lastDay;
  const {icon, color} = getChangeStyle(getWinShare(lastDay.stats) - getWinShare(previousDay.stats));
  const formatDay = ({date}: PracticeDay): string => (date === today ? 'Today' : formatShortDate(date));
  return (
    <ChartCard
      title={isNarrow ? 'Win % by practice day' : `Win % · last ${TREND_DAY_COUNT} practice days`}
      headline={
        <Row gap={spacing.tiny}>
          <Icon name={icon} size={20} color={color} />
          <AppText variant="bodyStrong" color={color}>
            {formatWinPercent(lastDay.stats)}
          </AppText>
        </Row>
      }
      accessibilityLabel={`Win % by day: ${days.map(day => `${formatDay(day)} ${formatWinPercent(day.stats)}`).join(', ')}`}
      valueLabels={['100%', '50%', '0%']}
      timeLabels={days.filter((day, index) => index === 0 || day === lastDay).map(formatDay)}
    >
      <LinePlot values={days.map(day => getWinShare(day.stats))} domain={[0, 1]} />
    </ChartCard>
  );
}
