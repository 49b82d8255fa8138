import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FormCard} from '../../../components/FormCard';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {type CollectionCounts, type ImportReport} from '../../../domain/backup/importReport';
import {joinLabels} from '../../../domain/text/joinLabels';
import {spacing} from '../../../theme/layout';
import {COLLECTION_LABELS, type CollectionLabel, VISIBLE_COLLECTION_NAMES} from '../collectionLabels';

interface Props {
  counts: ImportReport['counts'];
  isListed: (counts: CollectionCounts) => boolean;
  /** Follows the number of conflicts, as in "2 scouted twice". */
  conflictLabel: string;
}

export function CollectionList({counts, isListed, conflictLabel}: Props): ReactElement | null {
  const names = VISIBLE_COLLECTION_NAMES.filter(name => isListed(counts[name]));
  if (names.length === 0) return null;
  return (
    <FormCard>
      {names.map(name => (
        <CollectionRow
          key={name}
          {...COLLECTION_LABELS[name]}
          counts={counts[name]}
          conflictLabel={conflictLabel}
        />
      ))}
    </FormCard>
  );
}

interface RowProps extends CollectionLabel {
  counts: CollectionCounts;
  conflictLabel: string;
}

function CollectionRow({label, icon, counts, conflictLabel}: RowProps): ReactElement {
  const {fileCount, addedCount, updatedCount, mergedCount, conflictCount} = counts;
  const changes = joinLabels([
    addedCount > 0 && `${addedCount} new`,
    updatedCount > 0 && `${updatedCount} updated`,
    mergedCount > 0 && `${mergedCount} merged`,
    conflictCount > 0 && `${conflictCount} ${conflictLabel}`,
  ]);
  const description = changes || 'No change';
  return (
    <Row
      accessible
      aria-label={`${label}, ${fileCount}, ${description}`}
      gap={spacing.gap}
      style={styles.row}
    >
      <Icon name={icon} color={changes ? 'accent' : 'secondaryText'} />
      <View style={layoutStyles.fill}>
        <AppText>{label}</AppText>
        <AppText variant="caption" color={changes ? 'accent' : 'secondaryText'}>
          {description}
        </AppText>
      </View>
      <AppText variant="number">{fileCount}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.small},
});
