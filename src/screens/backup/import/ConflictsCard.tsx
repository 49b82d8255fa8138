import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {SegmentedControl, type SegmentOption} from '../../../components/SegmentedControl';
import type {PointSource} from '../../../domain/backup/mergePoints';
import {formatCount} from '../../../domain/text/numbers';
import type {ImportPreview} from '../../../stores/backup/ImportPreview';
import {spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

const ANSWER_OPTIONS: SegmentOption<PointSource>[] = [
  {value: 'stored', label: 'All mine'},
  {value: 'incoming', label: 'All from file'},
];

export const ConflictsCard = observer(function ConflictsCard({preview}: {preview: ImportPreview}) {
  const {colors} = useAppTheme();
  return (
    <Card style={[styles.card, {borderColor: colors.break}]}>
      <Row>
        <Icon name="call-merge" color="break" />
        <AppText role="heading" variant="titleSmall" color="break" style={layoutStyles.fill}>
          {`${formatCount(preview.report.counts.points.conflictCount, 'point')} scouted twice`}
        </AppText>
      </Row>
      <AppText variant="caption" color="secondaryText">
        This phone and the file both have these point numbers. Choose whose to keep, so that nothing is
        counted twice.
      </AppText>
      {preview.conflicts.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Points to keep"
          options={ANSWER_OPTIONS}
          value={preview.commonAnswer}
          onChange={source => preview.answerConflicts(preview.conflicts, source)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.small},
});
