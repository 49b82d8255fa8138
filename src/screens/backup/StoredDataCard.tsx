import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import {useScreenLayout} from '../../components/useScreenLayout';
import {useServices} from '../../services/ServicesContext';
import {radius, spacing} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';
import {useQuery} from '../common/useQuery';
import {COLLECTION_LABELS, type CollectionLabel} from './collectionLabels';

const MIN_TILE_WIDTH = 120;
const COUNTED_COLLECTIONS = ['matches', 'points', 'practicePoints', 'drillSessions'] as const;

export function StoredDataCard(): ReactElement {
  const {backupRepository} = useServices();
  const counts = useQuery(() => backupRepository.observeRecordCounts(), [backupRepository]).value;
  return (
    <Card style={styles.card}>
      <View>
        <Row>
          <AppText role="heading" variant="title" style={layoutStyles.fill}>
            Only on this phone
          </AppText>
          <Icon name="cellphone-lock" color="accent" />
        </Row>
        <AppText variant="caption" color="secondaryText">
          There is no cloud. Keep a backup file somewhere safe, and import it on your next phone.
        </AppText>
      </View>
      <View style={styles.tiles}>
        {COUNTED_COLLECTIONS.map(name => (
          <CountTile key={name} {...COLLECTION_LABELS[name]} count={counts?.[name]} />
        ))}
      </View>
    </Card>
  );
}

function CountTile({label, icon, count}: CollectionLabel & {count: number | undefined}): ReactElement {
  const {colors} = useAppTheme();
  const {fontScale} = useScreenLayout();
  const value = String(count ?? '—');
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: colors.control}]}
    >
      <Row justify="space-between">
        <AppText variant="number">{value}</AppText>
        <Icon name={icon} size={20} color="secondaryText" />
      </Row>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
  },
});
