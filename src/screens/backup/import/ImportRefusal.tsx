import {type ReactElement, useState} from 'react';

import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {IconPicture} from '../../../components/IconPicture';
import {Row} from '../../../components/Row';
import type {BackupError, BackupErrorCode} from '../../../domain/backup/BackupError';
import {MAX_FILE_SIZE_MB} from '../../../domain/backup/backupFile';

const EXPLANATIONS: Record<BackupErrorCode, {title: string; message: string}> = {
  tooLarge: {
    title: 'File too large',
    message: `It is over ${MAX_FILE_SIZE_MB} MB, more than this app ever exports. Check that you picked the right one.`,
  },
  unreadable: {
    title: 'Could not read it',
    message:
      'It is not a text file, or has not finished downloading. Save the .json file to this phone and pick it again.',
  },
  empty: {title: 'File is empty', message: 'The transfer may have failed. Have it sent again.'},
  invalidJson: {
    title: 'File is incomplete',
    message: 'It was cut off on the way, or an edit broke it. Have the original sent again.',
  },
  unknownFormat: {
    title: 'Not from this app',
    message: 'Pick a .json file that Paintball Tournament Timer exported: a backup, an event or a field.',
  },
  newerVersion: {
    title: 'Update the app',
    message: 'A newer version of the app made this file. Update, then import it again.',
  },
  invalidRecord: {
    title: 'File is damaged',
    message: 'Some of its data is missing or not valid. Export it again from the phone that made it.',
  },
  idCollision: {
    title: 'File does not fit',
    message:
      'Part of it belongs to another event or point on this phone. Import the file as it was exported.',
  },
};

export function ImportRefusal({error}: {error: BackupError}): ReactElement {
  const {title, message} = EXPLANATIONS[error.code];
  return (
    <>
      <EmptyState
        picture={<IconPicture icon="file-alert-outline" color="break" />}
        title={title}
        message={`${message} Nothing was changed.`}
      />
      {error.detail !== undefined && <TechnicalDetail text={error.detail} />}
    </>
  );
}

function TechnicalDetail({text}: {text: string}): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return isVisible ? (
    <AppText selectable variant="caption" color="secondaryText" numberOfLines={3} isCentered>
      {text}
    </AppText>
  ) : (
    <Row justify="center">
      <Chip label="Show details" onPress={() => setIsVisible(true)} />
    </Row>
  );
}
