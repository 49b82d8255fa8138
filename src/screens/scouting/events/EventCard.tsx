import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {TouchableCard} from '../../../components/Card';
import {FieldThumbnail} from '../../../components/field/FieldThumbnail';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {type EventSummary, formatEventCounts} from '../../../domain/scouting/eventData';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatLocalDate} from '../../../domain/time/localDate';
import {spacing} from '../../../theme/layout';

export function EventCard({summary, onPress}: {summary: EventSummary; onPress: () => void}): ReactElement {
  const {name, date, layout} = summary.event;
  const thumbnailWidth = useScreenLayout().isShort ? 80 : 120;
  return (
    <TouchableCard
      accessibilityLabel={name}
      accessibilityHint={joinLabels([formatLocalDate(date), formatEventCounts(summary)])}
      onPress={onPress}
      style={styles.card}
    >
      <FieldThumbnail layout={layout} maxWidth={thumbnailWidth} maxHeight={thumbnailWidth * 1.25} />
      <View style={layoutStyles.fill}>
        <AppText variant="overline" color="accent">
          {formatLocalDate(date)}
        </AppText>
        <AppText variant="title" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatEventCounts(summary)}
        </AppText>
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.small,
    marginBottom: spacing.gap,
  },
});
