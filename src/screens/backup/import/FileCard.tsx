import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FieldThumbnail} from '../../../components/field/FieldThumbnail';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {type Backup, findBackupSubject} from '../../../domain/backup/backupFile';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatLocalDate, formatTimeOfDay, toLocalDate} from '../../../domain/time/localDate';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';

const PICTURE_SIZE = 84;
const KIND_LABELS: Record<Backup['kind'], string> = {
  all: 'Backup file',
  event: 'Event file',
  field: 'Field file',
};

export function FileCard({backup}: {backup: Backup}): ReactElement {
  const {colors} = useAppTheme();
  const {kind, exportedAt} = backup;
  const subject = findBackupSubject(backup);
  return (
    <Card style={styles.card}>
      {subject ? (
        <FieldThumbnail layout={subject.layout} maxWidth={PICTURE_SIZE} maxHeight={PICTURE_SIZE} />
      ) : (
        <View style={[styles.picture, {backgroundColor: colors.accent}]}>
          <Icon name="archive-outline" size={44} color="onFill" />
        </View>
      )}
      <View style={layoutStyles.fill}>
        <AppText variant="overline" color="accent">
          {KIND_LABELS[kind]}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={3}>
          {subject?.name ?? 'Everything'}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinLabels([formatLocalDate(toLocalDate(exportedAt)), formatTimeOfDay(exportedAt)])}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.margin, padding: spacing.gap},
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
});
