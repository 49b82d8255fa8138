import type {ReactElement} from 'react';

import {DEFAULT_DRILL_CONFIG, getDrillConfig} from '../../../domain/drill/drillPreset';
import {useServices} from '../../../services/ServicesContext';
import {PendingScreen} from '../../common/PendingScreen';
import {useQuery} from '../../common/useQuery';
import type {ScreenProps} from '../../routes';
import {DrillForm} from './DrillForm';

export function DrillEditorScreen({route}: ScreenProps<'DrillEditor'>): ReactElement {
  const {presetId, isCopy} = route.params;
  const {drillPresetRepository} = useServices();
  const query = useQuery(() => drillPresetRepository.observePresets(), [drillPresetRepository]);
  const title = presetId && !isCopy ? 'Edit drill' : 'New drill';
  if (query.status !== 'ready') return <PendingScreen title={title} query={query} />;

  const preset = query.value.find(({id}) => id === presetId);
  const config = preset ? getDrillConfig(preset) : DEFAULT_DRILL_CONFIG;
  return isCopy ? (
    <DrillForm title={title} initialConfig={{...config, name: `${config.name} copy`}} />
  ) : (
    <DrillForm title={title} initialConfig={config} editedPreset={preset} />
  );
}
