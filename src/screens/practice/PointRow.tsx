import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import {Touchable} from '../../components/Touchable';
import type {PracticePoint} from '../../domain/practice/practicePoint';
import {joinLabels} from '../../domain/text/joinLabels';
import {formatDuration} from '../../domain/time/duration';
import {formatTimeOfDay} from '../../domain/time/localDate';
import {applyOpacity} from '../../theme/colorMath';
import {radius, spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {OUTCOME_STYLES} from './outcomeStyles';

export function PointRow({point, onPress}: {point: PracticePoint; onPress: () => void}): ReactElement {
  const {colors} = useAppTheme();
  const {label, color} = OUTCOME_STYLES[point.outcome];
  const duration = formatDuration(point.durationMs);
  const title = point.notes || `${label} at ${formatTimeOfDay(point.createdAt)}`;
  const tags = joinLabels(point.breakoutTags) || 'No breakout tags';
  return (
    <Touchable
      accessibilityLabel={[label, duration, point.notes, tags].filter(Boolean).join(', ')}
      accessibilityHint="Edit or delete this point"
      fill="card"
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.badge, {backgroundColor: applyOpacity(colors[color], 0.12)}]}>
        <AppText variant="numberSmall" color={color}>
          {label.charAt(0)}
        </AppText>
      </View>
      <View style={layoutStyles.fill}>
        <AppText numberOfLines={2}>{title}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {tags}
        </AppText>
      </View>
      <AppText variant="number">{duration}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  badge: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
