import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {RadioCard} from '../../../components/RadioCard';
import {Row} from '../../../components/Row';
import {PointDiagram} from '../../../components/scouting/PointDiagram';
import {RESULT_COLORS} from '../../../components/scouting/resultColors';
import {useMeasuredSize} from '../../../components/useMeasuredSize';
import type {GameConflicts} from '../../../domain/backup/mergeBackup';
import type {PointConflict, PointSource} from '../../../domain/backup/mergePoints';
import {RESULT_LABELS} from '../../../domain/scouting/pointResults';
import type {MarkedPoint} from '../../../domain/scouting/scoutPoint';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatCount} from '../../../domain/text/numbers';
import type {ImportPreview} from '../../../stores/backup/ImportPreview';
import {spacing} from '../../../theme/layout';

const SOURCES: PointSource[] = ['stored', 'incoming'];
const SOURCE_LABELS: Record<PointSource, string> = {stored: 'Mine', incoming: 'From file'};
/** Of the window's height. */
const MAX_DIAGRAM_HEIGHT_FRACTION = 0.33;

interface Props {
  preview: ImportPreview;
  game: GameConflicts;
  conflict: PointConflict;
}

/** Both versions of one point number, side by side. */
export const ConflictRow = observer(function ConflictRow({preview, game, conflict}: Props) {
  return (
    <View
      role="radiogroup"
      aria-label={`${game.title}, point ${conflict.stored.number}`}
      style={styles.group}
    >
      <Row justify="space-between">
        <AppText variant="titleSmall">Point {conflict.stored.number}</AppText>
        {conflict.isIncomingPreferred && (
          <AppText variant="caption" color="secondaryText" style={layoutStyles.shrink}>
            The sender kept the file’s
          </AppText>
        )}
      </Row>
      <Row align="stretch">
        {SOURCES.map(source => (
          <PointOption
            key={source}
            game={game}
            point={conflict[source]}
            label={SOURCE_LABELS[source]}
            isSelected={preview.findAnswer(conflict) === source}
            onSelect={() => preview.answerConflicts([conflict], source)}
          />
        ))}
      </Row>
    </View>
  );
});

interface PointOptionProps {
  game: GameConflicts;
  point: MarkedPoint;
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

function PointOption({game, point, label, isSelected, onSelect}: PointOptionProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_DIAGRAM_HEIGHT_FRACTION;
  const [size, handleLayout] = useMeasuredSize();
  const markCounts = joinLabels([
    formatCount(point.players.length, 'player'),
    formatCount(point.lanes.length, 'lane'),
  ]);
  return (
    <RadioCard
      isSelected={isSelected}
      accessibilityLabel={`Point ${point.number}, ${label}`}
      accessibilityHint={joinLabels([RESULT_LABELS[point.result], markCounts])}
      onPress={onSelect}
      style={styles.option}
    >
      <Row gap={spacing.tiny}>
        <AppText variant="bodyStrong" style={layoutStyles.fill}>
          {label}
        </AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'secondaryText'}
        />
      </Row>
      <View onLayout={handleLayout} style={styles.diagram}>
        {size && (
          <PointDiagram layout={game.event.layout} marks={point} width={size.width} maxHeight={maxHeight} />
        )}
      </View>
      <View>
        <AppText variant="overline" color={RESULT_COLORS[point.result]}>
          {RESULT_LABELS[point.result]}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {markCounts}
        </AppText>
      </View>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.tiny},
  option: {flex: 1, gap: spacing.small, padding: spacing.small, borderWidth: 2},
  diagram: {alignItems: 'center', pointerEvents: 'none'},
});
