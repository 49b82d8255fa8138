import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {FormCard} from '../../../components/FormCard';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {SectionHeader} from '../../../components/SectionHeader';
import {type CollectionCounts, isUpToDate} from '../../../domain/backup/importReport';
import {joinLabels} from '../../../domain/text/joinLabels';
import type {ImportPreview} from '../../../stores/backup/ImportPreview';
import {spacing} from '../../../theme/layout';
import {COLLECTION_LABELS, type CollectionLabel, VISIBLE_COLLECTION_NAMES} from '../collectionLabels';

export const FileContents = observer(function FileContents({preview}: {preview: ImportPreview}) {
  const {counts} = preview;
  const names = VISIBLE_COLLECTION_NAMES.filter(name => counts[name].fileCount > 0);
  return (
    <View style={styles.section}>
      <SectionHeader title="In this file" />
      <AppText variant="caption" color="secondaryText">
        {isUpToDate(preview.report)
          ? 'Nothing new: this phone is already up to date.'
          : 'It is added to what you have. Where both have the same item, the later edit stays.'}
      </AppText>
      {names.length > 0 && (
        <FormCard>
          {names.map(name => (
            <CollectionRow key={name} {...COLLECTION_LABELS[name]} counts={counts[name]} />
          ))}
        </FormCard>
      )}
    </View>
  );
});

function CollectionRow({label, icon, counts}: CollectionLabel & {counts: CollectionCounts}): ReactElement {
  const {fileCount, addedCount, updatedCount, mergedCount, conflictCount} = counts;
  const changes = joinLabels([
    addedCount > 0 && `${addedCount} new`,
    updatedCount > 0 && `${updatedCount} updated`,
    mergedCount > 0 && `${mergedCount} merged`,
    conflictCount > 0 && `${conflictCount} scouted twice`,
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
  section: {gap: spacing.small},
  row: {paddingVertical: spacing.small},
});
