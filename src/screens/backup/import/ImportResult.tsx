import {observer} from 'mobx-react-lite';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconPicture} from '../../../components/IconPicture';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {findBackupSubject} from '../../../domain/backup/backupFile';
import {hasChanges} from '../../../domain/backup/importReport';
import type {ImportPreview} from '../../../stores/backup/ImportPreview';
import {spacing} from '../../../theme/layout';
import {CollectionList} from './CollectionList';

/** Confirms a saved import, and lists the collections that it changed. */
export const ImportResult = observer(function ImportResult({preview}: {preview: ImportPreview}) {
  const {isShort, isLandscape} = useScreenLayout();
  const subject = findBackupSubject(preview.backup);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.heading}>
        {!(isShort && isLandscape) && <IconPicture icon="check-bold" />}
        <AppText role="heading" variant="headline" isCentered>
          Import complete
        </AppText>
        <AppText color="secondaryText" isCentered>
          {subject ? `“${subject.name}” is ready in Scouting.` : 'The backup is now on this phone.'}
        </AppText>
      </View>
      <CollectionList counts={preview.counts} isListed={hasChanges} conflictLabel="kept as you chose" />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: spacing.section},
  heading: {alignItems: 'center', gap: spacing.tiny},
});
