import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {TouchableCard} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {PointDiagram} from '../../../components/scouting/PointDiagram';
import {RESULT_COLORS} from '../../../components/scouting/resultColors';
import type {FieldLayout} from '../../../domain/field/fieldLayout';
import {RESULT_LABELS, SIDE_LABELS} from '../../../domain/scouting/pointResults';
import type {MarkedPoint} from '../../../domain/scouting/scoutPoint';
import {spacing} from '../../../theme/layout';

const CARD_PADDING = 6;
/** The padding and the card's border. */
const DIAGRAM_INSET = CARD_PADDING + 1;

interface Props {
  layout: FieldLayout;
  point: MarkedPoint;
  width: number;
  onPress: () => void;
  onMenuPress: () => void;
}

export function PointCard({layout, point, width, onPress, onMenuPress}: Props): ReactElement {
  const title = `Point ${point.number}`;
  return (
    <View>
      <TouchableCard
        accessibilityLabel={`${title}, ${RESULT_LABELS[point.result]}`}
        accessibilityHint={SIDE_LABELS[point.side]}
        onPress={onPress}
        style={styles.card}
      >
        <View style={styles.header}>
          <AppText variant="titleSmall">{title}</AppText>
          <AppText variant="label" color="secondaryText">
            <AppText variant="label" color={RESULT_COLORS[point.result]}>
              {RESULT_LABELS[point.result]}
            </AppText>
            {` · ${SIDE_LABELS[point.side]}`}
          </AppText>
        </View>
        <PointDiagram layout={layout} marks={point} width={width - 2 * DIAGRAM_INSET} maxHeight={2 * width} />
      </TouchableCard>
      <IconButton
        icon="dots-vertical"
        color="secondaryText"
        accessibilityLabel={`${title} options`}
        onPress={onMenuPress}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: CARD_PADDING, gap: CARD_PADDING},
  header: {paddingLeft: spacing.tiny, paddingRight: spacing.small},
  menuButton: {position: 'absolute', top: 0, right: 0, alignItems: 'flex-end'},
});
