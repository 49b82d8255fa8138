import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ShareBar} from '../../../components/charts/ShareBar';
import {Touchable} from '../../../components/Touchable';
import type {FormattedRatio} from '../../../domain/analytics/statisticFormats';
import type {ToneColor} from '../../../theme/createColors';
import {spacing} from '../../../theme/layout';

interface Props extends FormattedRatio {
  label: string;
  note?: string;
  /** The filled part of the bar, 0-1. */
  fraction: number;
  color: ToneColor;
  /** Omit for a row with no points behind it. */
  onPress?: () => void;
}

/** Keeps "Snake 1 ·" on one line. */
function preventWrapsInNames(label: string): string {
  return label.replace(/ (?=[\d·×])/g, '\u00a0');
}

export function StatisticRow({label, value, counts, note, fraction, color, onPress}: Props): ReactElement {
  const accessibilityLabel = [label, value, counts, note].filter(Boolean).join(', ');
  const content = (
    <>
      <View style={styles.description}>
        <AppText>{preventWrapsInNames(label)}</AppText>
        <ShareBar share={fraction} color={color} />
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
  figure: {minWidth: 48, textAlign: 'right'},
});
