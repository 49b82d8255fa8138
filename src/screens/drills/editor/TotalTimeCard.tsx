import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {buildDrillTimeline, PREP_S} from '../../../domain/drill/drillTimeline';
import {formatDuration} from '../../../domain/time/duration';
import {spacing} from '../../../theme/layout';
import {IntervalPicture} from '../IntervalPicture';
import type {DrillFieldProps} from './DrillFieldProps';

export function TotalTimeCard({config, errors}: Omit<DrillFieldProps, 'onChange'>): ReactElement {
  const timeline = errors.workS || errors.restS || errors.rounds ? null : buildDrillTimeline(config);
  const totalTime = timeline ? formatDuration(timeline.totalMs) : '—';
  return (
    <Card accessible aria-label={`Total time, ${totalTime}`} style={styles.card}>
      <Row>
        <View style={layoutStyles.fill}>
          <AppText variant="overline">Total time</AppText>
          <AppText variant="caption" color="secondaryText">
            Includes {PREP_S} s of prep
          </AppText>
        </View>
        <AppText variant="numberLarge">{totalTime}</AppText>
      </Row>
      {timeline && <IntervalPicture timeline={timeline} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.small, paddingTop: spacing.gap},
});
