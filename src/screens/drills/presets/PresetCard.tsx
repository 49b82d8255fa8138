import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {findDrillInstructions} from '../../../domain/drill/builtInDrillPresets';
import {type DrillPreset, formatIntervals} from '../../../domain/drill/drillPreset';
import {buildDrillTimeline} from '../../../domain/drill/drillTimeline';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatDuration} from '../../../domain/time/duration';
import {spacing} from '../../../theme/layout';
import {IntervalPicture} from '../IntervalPicture';

interface Props {
  preset: DrillPreset;
  onStart: () => void;
  onMenuPress: () => void;
}

export function PresetCard({preset, onStart, onMenuPress}: Props): ReactElement {
  const timeline = buildDrillTimeline(preset);
  const totalTime = formatDuration(timeline.totalMs);
  const instructions = findDrillInstructions(preset);
  return (
    <Card style={styles.card}>
      <Row accessible aria-label={`${preset.name}, ${totalTime}`} align="flex-start">
        <AppText variant="title" numberOfLines={2} style={layoutStyles.fill}>
          {preset.name}
        </AppText>
        <AppText variant="number">{totalTime}</AppText>
      </Row>
      <AppText variant="label">
        {joinLabels([formatIntervals(preset), preset.bpm !== null && `${preset.bpm} BPM`])}
      </AppText>
      {instructions !== null && (
        <AppText variant="caption" color="secondaryText">
          {instructions}
        </AppText>
      )}
      <Row style={styles.actions}>
        <View style={styles.picture}>
          <IntervalPicture timeline={timeline} />
        </View>
        <IconButton
          icon="dots-horizontal"
          fill="control"
          accessibilityLabel={`Options for ${preset.name}`}
          onPress={onMenuPress}
        />
        <IconButton
          icon="play"
          fill="accent"
          accessibilityLabel={`Start ${preset.name}`}
          onPress={onStart}
          style={styles.startButton}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, paddingVertical: spacing.gap},
  actions: {paddingTop: 6},
  picture: {flex: 1, paddingRight: spacing.small},
  startButton: {minWidth: 64},
});
