import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {SwipeToDelete} from '../../../components/SwipeToDelete';
import type {DrillSession} from '../../../domain/drill/drillSession';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatCount} from '../../../domain/text/numbers';
import {formatDuration} from '../../../domain/time/duration';
import {formatTimeOfDay} from '../../../domain/time/localDate';
import {spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {RatingStars} from '../Rating';

export function SessionRow({session, onDelete}: {session: DrillSession; onDelete: () => void}): ReactElement {
  const {colors} = useAppTheme();
  const {presetName, rating, note} = session;
  const duration = formatDuration(session.totalMs);
  const rounds = formatCount(session.completedRounds, 'round');
  const accessibilityLabel = [presetName, duration, rounds, formatCount(rating, 'star'), note]
    .filter(Boolean)
    .join(', ');
  return (
    <SwipeToDelete onDelete={onDelete}>
      <Row gap={0} style={{backgroundColor: colors.card}}>
        <Row accessible aria-label={accessibilityLabel} style={styles.content}>
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {presetName}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {joinLabels([formatTimeOfDay(session.createdAt), rounds])}
            </AppText>
            {note !== '' && <AppText variant="caption">{note}</AppText>}
          </View>
          <View style={styles.result}>
            <AppText variant="number">{duration}</AppText>
            <RatingStars value={rating} />
          </View>
        </Row>
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          accessibilityLabel={`Delete session of ${presetName}`}
          onPress={onDelete}
        />
      </Row>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, paddingLeft: 14, paddingVertical: spacing.gap},
  result: {alignItems: 'flex-end'},
});
