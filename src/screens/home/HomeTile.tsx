import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {TouchableCard} from '../../components/Card';
import {PLOT_INSET} from '../../components/charts/PlotArea';
import {FittedLabel} from '../../components/FittedLabel';
import {Icon, type IconName} from '../../components/Icon';
import {Row} from '../../components/Row';
import {useScreenLayout} from '../../components/useScreenLayout';
import {spacing} from '../../theme/layout';

interface Props {
  title: string;
  icon: IconName;
  /** Fills the room that the tile has. Without data for a chart, pass null to show `icon` as a watermark. */
  chart: ReactElement | null;
  /** The emphasized start of the caption, such as "64%". */
  figure?: string;
  caption: string;
  onPress: () => void;
}

/** A half-width tile of the Home screen. */
export function HomeTile({title, icon, chart, figure, caption, onPress}: Props): ReactElement {
  const {isShort, isTall, isNarrow} = useScreenLayout();
  return (
    <TouchableCard
      accessibilityLabel={title}
      accessibilityHint={[figure, caption].join(' ').trim()}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      {!chart && !isShort && (
        <View style={styles.watermark}>
          <Icon name={icon} size={isTall ? 220 : 96} color="control" />
        </View>
      )}
      <Row align="stretch" gap={spacing.margin} style={styles.chartRow}>
        <Icon name={icon} size={28} color="accent" />
        <View style={styles.chart}>{chart}</View>
      </Row>
      <View>
        <FittedLabel variant="title" isCentered={false}>
          {title}
        </FittedLabel>
        <AppText variant="caption" color="secondaryText">
          {figure !== undefined && <AppText variant="label" style={styles.figure}>{`${figure} `}</AppText>}
          {caption}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, gap: spacing.gap, overflow: 'hidden'},
  narrowTile: {gap: spacing.tiny, padding: spacing.gap},
  watermark: {position: 'absolute', top: spacing.tiny, right: 0},
  chart: {flex: 1, marginVertical: -PLOT_INSET / 2},
  chartRow: {flexGrow: 1, minHeight: 34},
  figure: {fontSize: 14, lineHeight: 19},
});
