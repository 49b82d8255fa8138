import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ToneColor} from '../theme/createColors';
import {spacing} from '../theme/layout';
import {AppText} from './AppText';
import {Card} from './Card';
import {useScreenLayout} from './useScreenLayout';

export interface Stat {
  label: string;
  value: string;
  color?: ToneColor;
}

/** A screen's headline figures, side by side. */
export function StatsCard({stats}: {stats: readonly Stat[]}): ReactElement {
  const {isNarrow} = useScreenLayout();
  return (
    <Card style={styles.card}>
      {stats.map(({label, value, color}) => (
        <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.stat}>
          <AppText variant={isNarrow ? 'number' : 'numberLarge'} color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, paddingVertical: spacing.gap},
  stat: {flexGrow: 1, minWidth: 64},
});
