import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {PHASE_STYLES} from '../phaseStyles';
import {useDrillValue} from './useDrillValue';

const BEATS_PER_BAR = 4;

export function MetronomeCard({bpm}: {bpm: number}): ReactElement {
  return (
    <Card accessible aria-label={`Metronome, ${bpm} BPM`} style={styles.card}>
      <Icon name="metronome" size={26} color={PHASE_STYLES.work.color} />
      <Row gap={spacing.tiny} align="baseline" style={layoutStyles.fill}>
        <AppText variant="number">{bpm}</AppText>
        <AppText color="secondaryText">BPM</AppText>
      </Row>
      <BeatIndicator />
    </Card>
  );
}

const BeatIndicator = observer(function BeatIndicator() {
  const {colors} = useAppTheme();
  const activeIndex = useDrillValue(({beatIndex}) => (beatIndex === null ? null : beatIndex % BEATS_PER_BAR));
  const activeStyle = [styles.activeDot, {backgroundColor: colors[PHASE_STYLES.work.color]}];
  return (
    <Row gap={10}>
      {Array.from({length: BEATS_PER_BAR}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, {backgroundColor: colors.outline}, index === activeIndex && activeStyle]}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.small, paddingVertical: spacing.gap},
  dot: {width: 14, height: 14, borderRadius: radius.pill},
  activeDot: {transform: [{scale: 1.3}]},
});
