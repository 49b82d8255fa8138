import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {layoutStyles} from '../layoutStyles';
import {Row} from '../Row';
import {PLOT_INSET} from './PlotArea';

const PLOT_HEIGHT = 128;
const VALUE_AXIS_WIDTH = 40;

interface Props {
  title: string;
  /** The latest figure, beside the title. */
  headline: ReactNode;
  /** The plotted values in words, for screen readers. */
  accessibilityLabel: string;
  /** Labels of evenly spaced grid lines, from the top down. */
  valueLabels: readonly string[];
  /** Labels spread from the left edge of the plot to its right edge. */
  timeLabels: readonly string[];
  /** A LinePlot or a BarPlot. */
  children: ReactNode;
}

/** A card with a plot between labeled axes. */
export function ChartCard({
  title,
  headline,
  accessibilityLabel,
  valueLabels,
  timeLabels,
  children,
}: Props): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.titleRow}>
        <AppText role="heading" variant="overline" color="secondaryText" style={layoutStyles.shrink}>
          {title}
        </AppText>
        {headline}
      </Row>
      <View accessible role="img" aria-label={accessibilityLabel}>
        <View style={styles.grid}>
          {valueLabels.map(label => (
            <Row key={label} gap={0}>
              <View style={styles.valueAxis}>
                <AxisLabel text={label} />
              </View>
              <View style={[styles.gridLine, {backgroundColor: colors.outline}]} />
            </Row>
          ))}
          <View style={[layoutStyles.overlay, styles.besideValueAxis]}>{children}</View>
        </View>
        <Row justify={timeLabels.length === 1 ? 'center' : 'space-between'} style={styles.besideValueAxis}>
          {timeLabels.map((label, index) => (
            <AxisLabel key={index} text={label} />
          ))}
        </Row>
      </View>
    </Card>
  );
}

function AxisLabel({text}: {text: string}): ReactElement {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.axisLabel}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.small, paddingVertical: spacing.gap},
  titleRow: {flexWrap: 'wrap'},
  grid: {height: PLOT_HEIGHT, justifyContent: 'space-between'},
  gridLine: {flex: 1, height: 1},
  valueAxis: {width: VALUE_AXIS_WIDTH},
  besideValueAxis: {marginLeft: VALUE_AXIS_WIDTH},
  // This line height puts the outer grid lines on the ends of the plot's value range.
  axisLabel: {fontSize: 12, lineHeight: 2 * PLOT_INSET},
});
