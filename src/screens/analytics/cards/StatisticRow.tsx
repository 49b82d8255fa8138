import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import type {FormattedRatio} from '../../../domain/analytics/statisticFormats';
import type {ToneColor} from '../../../theme/createColors';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

interface Props extends FormattedRatio {
  label: string;
  note?: string;
  /** The filled part of the bar, 0-1. */
  fraction: number;
  color: ToneColor;
  /** Omit for a row with no points behind it. */
  onPress?: () => void;
}

export function StatisticRow({label, value, counts, note, fraction, color, onPress}: Props): ReactElement {
  const {colors} = useAppTheme();
  const accessibilityLabel = [label, value, counts, note].filter(Boolean).join(', ');
  const content = (
    <>
      <View style={styles.description}>
        <AppText>{label}</AppText>
        <View style={[styles.track, {backgroundColor: colors.control}]}>
          <View style={[styles.track, {width: `${100 * fraction}%`, backgroundColor: colors[color]}]} />
        </View>
        {note !== undefined && (
          <AppText variant="label" color="secondaryText">
            {note}
          </AppText>
        )}
      </View>
      <AppText variant="numberSmall" style={styles.figure}>
        {value}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.figure}>
        {counts}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint="Lists these points"
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, paddingVertical: spacing.small},
  description: {flex: 1, gap: 3, paddingRight: spacing.tiny},
  track: {height: 7, borderRadius: radius.pill},
  figure: {minWidth: 48, textAlign: 'right'},
});
