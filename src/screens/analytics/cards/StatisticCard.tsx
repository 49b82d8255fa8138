import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {layoutStyles} from '../../../components/layoutStyles';
import {getRate, type Statistic} from '../../../domain/analytics/statistic';
import {formatAsPercent, type RatioFormatter} from '../../../domain/analytics/statisticFormats';
import type {ScoutingEvent} from '../../../domain/scouting/scoutingEvent';
import type {ToneColor} from '../../../theme/createColors';
import {spacing} from '../../../theme/layout';
import {useAppNavigation} from '../../routes';
import type {DiagramProps} from '../diagrams/StatisticDiagram';
import {useCardLayout} from '../useCardLayout';
import {StatisticRow} from './StatisticRow';

const COLLAPSED_ROW_COUNT = 5;

interface Props<Row> {
  event: ScoutingEvent;
  title: string;
  caption: string;
  /** Replaces the diagram and the rows when `statistics` is empty. */
  emptyMessage?: string;
  statistics: readonly Row[];
  color: ToneColor;
  /** Defaults to a percentage. */
  formatRatio?: RatioFormatter;
  formatNote?: (statistic: Row) => string;
  /** Shows every row at once, instead of the first five. */
  isExpanded?: boolean;
  renderDiagram?: (diagramProps: DiagramProps & {statistics: readonly Row[]; color: ToneColor}) => ReactNode;
}

/** A diagram with its ranked list. Tapping a row lists the points behind it. */
export function StatisticCard<Row extends Statistic>({
  event,
  title,
  caption,
  emptyMessage,
  statistics,
  color,
  formatRatio = formatAsPercent,
  formatNote,
  isExpanded = false,
  renderDiagram,
}: Props<Row>): ReactElement {
  const navigation = useAppNavigation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const {isWide, diagramLimits} = useCardLayout();
  // The "Show all" button is as high as the one row that it would hide.
  const isCollapsible = !isExpanded && statistics.length > COLLAPSED_ROW_COUNT + 1;
  const rows = isCollapsible && !isShowingAll ? statistics.slice(0, COLLAPSED_ROW_COUNT) : statistics;
  // Counts and averages have no natural maximum, so their highest row fills its bar.
  const fullBarRate = formatRatio === formatAsPercent ? 1 : Math.max(...statistics.map(getRate));

  function openPoints({label, points}: Statistic): void {
    const pointIds = points.map(point => point.source.id);
    navigation.navigate('AnalyticsPoints', {eventId: event.id, cardTitle: title, rowLabel: label, pointIds});
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View>
        <AppText role="heading" variant="overline">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {statistics.length > 0 ? caption : emptyMessage}
        </AppText>
      </View>
      {statistics.length > 0 && (
        <View style={isWide ? styles.wideBody : styles.body}>
          {renderDiagram?.({...diagramLimits, layout: event.layout, statistics, color})}
          <View style={isWide && layoutStyles.fill}>
            {rows.map((statistic, index) => (
              <StatisticRow
                key={index}
                {...formatRatio(statistic)}
                label={statistic.label}
                note={formatNote?.(statistic)}
                fraction={statistic.count === 0 ? 0 : getRate(statistic) / fullBarRate}
                color={color}
                onPress={statistic.points.length > 0 ? () => openPoints(statistic) : undefined}
              />
            ))}
            {isCollapsible && (
              <Button
                label={isShowingAll ? 'Show fewer' : `Show all ${statistics.length}`}
                size="small"
                onPress={() => setIsShowingAll(!isShowingAll)}
                style={styles.button}
              />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  body: {gap: spacing.tiny},
  wideBody: {flexDirection: 'row', gap: spacing.margin},
  button: {marginTop: spacing.small},
});
