import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {CardSlice} from '../../../components/CardSlice';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {useScreenLayout} from '../../../components/useScreenLayout';
import type {PracticePoint} from '../../../domain/practice/practicePoint';
import {computePracticeStats, formatPracticeStats} from '../../../domain/practice/practiceStats';
import {spacing} from '../../../theme/layout';
import type {QueryResult} from '../../common/useQuery';
import {PointRow} from '../PointRow';

interface Props {
  query: QueryResult<PracticePoint[]>;
  onPointPress: (point: PracticePoint) => void;
}

/** Today's rep count and last reps. The clock stays usable in every state of `query`. */
export function TodayReps({query, onPointPress}: Props): ReactElement | null {
  const {isShort} = useScreenLayout();
  if (query.status === 'loading') return null;
  if (query.status === 'error') {
    return (
      <View style={styles.failure}>
        <SectionHeader title="Today" detail="Your reps could not be loaded" />
        <Button label="Try again" icon="refresh" size="small" onPress={query.retryQuery} />
      </View>
    );
  }
  if (query.value.length === 0) return <FirstRepHint />;

  const lastPoints = query.value.slice(0, isShort ? 1 : 3);
  return (
    <View>
      <SectionHeader title="Today" detail={formatPracticeStats(computePracticeStats(query.value), 'rep')} />
      {lastPoints.map((point, index) => (
        <CardSlice key={point.id} isFirst={index === 0} isLast={index === lastPoints.length - 1}>
          <PointRow point={point} onPress={() => onPointPress(point)} />
        </CardSlice>
      ))}
    </View>
  );
}

function FirstRepHint(): ReactElement {
  return (
    <View>
      <SectionHeader title="Today" detail="No reps yet" />
      <CardSlice isFirst isLast>
        <Row gap={spacing.gap} style={styles.hint}>
          <Icon name="run-fast" size={32} color="accent" />
          <AppText variant="caption" color="secondaryText" style={layoutStyles.fill}>
            Start gives you ten seconds to reach the station. Stop when the point is over, and log how it
            went.
          </AppText>
        </Row>
      </CardSlice>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {gap: spacing.small},
  hint: {paddingHorizontal: 14, paddingVertical: spacing.gap},
});
