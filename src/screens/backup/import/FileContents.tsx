import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {SectionHeader} from '../../../components/SectionHeader';
import {isUpToDate} from '../../../domain/backup/importReport';
import type {ImportPreview} from '../../../stores/backup/ImportPreview';
import {spacing} from '../../../theme/layout';
import {CollectionList} from './CollectionList';

export const FileContents = observer(function FileContents({preview}: {preview: ImportPreview}) {
  return (
    <View style={styles.section}>
      <SectionHeader title="In this file" />
      <AppText variant="caption" color="secondaryText">
        {isUpToDate(preview.report)
          ? 'Nothing new: this phone is already up to date.'
          : 'It is added to what you have. Where both have the same item, the later edit stays.'}
      </AppText>
      <CollectionList
        counts={preview.counts}
        isListed={counts => counts.fileCount > 0}
        conflictLabel="scouted twice"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: {gap: spacing.small},
});
