import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {FormCard} from '../../components/FormCard';
import {MenuRow} from '../../components/MenuRow';
import {SwitchRow} from '../../components/SwitchRow';
import {useServices} from '../../services/ServicesContext';
import {useAppNavigation} from '../routes';
import {CueVolumeRow} from './CueVolumeRow';
import {LengthUnitRow} from './LengthUnitRow';

export function PreferencesCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <FormCard>
      <SettingSwitch label="Pro dark mode" settingName="darkMode" />
      <SettingSwitch label="Dynamic background" settingName="dynamicBg" />
      <CueVolumeRow />
      <LengthUnitRow />
      <MenuRow label="Backups and data" onPress={() => navigation.navigate('Backup')} />
    </FormCard>
  );
}

interface SettingSwitchProps {
  label: string;
  settingName: 'darkMode' | 'dynamicBg';
}

const SettingSwitch = observer(function SettingSwitch({label, settingName}: SettingSwitchProps) {
  const {settingsStore} = useServices();
  return (
    <SwitchRow
      label={label}
      value={settingsStore.settings[settingName]}
      onChange={value => settingsStore.updateSettings({[settingName]: value})}
    />
  );
});
