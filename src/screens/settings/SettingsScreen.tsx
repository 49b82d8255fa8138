import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {FormCard} from '../../components/FormCard';
import {IconButton} from '../../components/IconButton';
import {MenuRow} from '../../components/MenuRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {useServices} from '../../services/ServicesContext';
import type {ScreenProps} from '../routes';
import {CueVolumeRow} from './CueVolumeRow';
import {LengthUnitRow} from './LengthUnitRow';
import {ThemeGallery} from './ThemeGallery';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const aboutButton = (
    <IconButton
      icon="information-outline"
      accessibilityLabel="About"
      onPress={() => navigation.navigate('About')}
    />
  );
  return (
    <Screen
      backdropColor="accent"
      header={<ScreenHeader title="Settings" onBack={navigation.goBack} actions={aboutButton} />}
    >
      <FormCard>
        <SettingSwitch label="Pro dark mode" settingName="darkMode" />
        <SettingSwitch label="Dynamic background" settingName="dynamicBg" />
        <CueVolumeRow />
        <LengthUnitRow />
        <MenuRow label="Backups and data" onPress={() => navigation.navigate('Backup')} />
      </FormCard>
      <ThemeGallery />
    </Screen>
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
