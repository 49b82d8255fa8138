import type {ReactElement} from 'react';

import {FormCard} from '../../components/FormCard';
import {MenuRow} from '../../components/MenuRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {ScreenProps} from '../routes';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <FormCard>
        <MenuRow
          icon="database-outline"
          label="Backups and data"
          onPress={() => navigation.navigate('Backup')}
        />
      </FormCard>
    </Screen>
  );
}
