import type {ReactElement} from 'react';

import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {DEFAULT_DRILL_CONFIG, getDrillConfig} from '../../../domain/drill/drillPreset';
import {useServices} from '../../../services/ServicesContext';
import {QueryView} from '../../common/QueryView';
import {useQuery} from '../../common/useQuery';
import type {ScreenProps} from '../../routes';
import {DrillForm} from './DrillForm';

export function DrillEditorScreen({navigation, route}: ScreenProps<'DrillEditor'>): ReactElement {
  const {presetId, isCopy} = route.params;
  const {drillPresetRepository} = useServices();
  const query = useQuery(() => drillPresetRepository.observePresets(), [drillPresetRepository]);
  const header = (
    <ScreenHeader title={presetId && !isCopy ? 'Edit drill' : 'New drill'} onBack={navigation.goBack} />
  );

  if (query.status !== 'ready') {
    return (
      <Screen header={header}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const preset = query.value.find(({id}) => id === presetId);
  const config = preset ? getDrillConfig(preset) : DEFAULT_DRILL_CONFIG;
  return isCopy ? (
    <DrillForm header={header} initialConfig={{...config, name: `${config.name} copy`}} />
  ) : (
    <DrillForm header={header} initialConfig={config} editedPreset={preset} />
  );
}
