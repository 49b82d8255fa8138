import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {ScreenProps} from '../routes';

export function BackupScreen({navigation}: ScreenProps<'Backup'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Backups and data" onBack={navigation.goBack} />}>
      <AppText color="secondaryText">Your data stays on this phone.</AppText>
    </Screen>
  );
}
