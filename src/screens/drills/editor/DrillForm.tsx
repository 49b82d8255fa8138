import {compareStructural} from 'mobx';
import {type ReactElement, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {Button} from '../../../components/Button';
import {ColumnsScreen} from '../../../components/ColumnsScreen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {TextField} from '../../../components/TextField';
import {
  DEFAULT_DRILL_CONFIG,
  type DrillConfig,
  type DrillPreset,
  validateDrillConfig,
} from '../../../domain/drill/drillPreset';
import {reviseRecord} from '../../../domain/reviseRecord';
import {useServices} from '../../../services/ServicesContext';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';
import {IntervalFields} from './IntervalFields';
import {SoundFields} from './SoundFields';
import {TotalTimeCard} from './TotalTimeCard';

const MAX_DRILL_NAME_LENGTH = 48;

interface Props {
  title: string;
  initialConfig: DrillConfig;
  /** The preset that a save replaces. Without it, a save creates one. */
  editedPreset?: DrillPreset;
}

export function DrillForm({title, initialConfig, editedPreset}: Props): ReactElement {
  const {drillPresetRepository, noticeStore, clock} = useServices();
  const navigation = useAppNavigation();

  const [basePreset] = useState(
    () => editedPreset ?? {...DEFAULT_DRILL_CONFIG, id: createUuid(), builtIn: false, updatedAt: 0},
  );
  const [config, setConfig] = useState(initialConfig);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = validateDrillConfig(config);
  const fieldProps = {
    config,
    errors,
    onChange: (changes: Partial<DrillConfig>) => setConfig({...config, ...changes}),
  };

  const disableDiscardGuard = useDiscardGuard({
    hasUnsavedChanges: !compareStructural(config, initialConfig),
    message: 'Your changes to this drill have not been saved.',
  });

  const savePreset = useSave(async () => {
    setHasSubmitted(true);
    const [firstError] = Object.values(errors);
    if (firstError) {
      // The invalid field can be scrolled out of view.
      noticeStore.showNotice(firstError);
      return;
    }
    const preset = reviseRecord(basePreset, {...config, name: config.name.trim()}, clock.getWallTimeMs());
    await drillPresetRepository.savePresets([preset]);
    disableDiscardGuard();
    navigation.popTo('DrillPresets');
  });

  return (
    <ColumnsScreen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={<Button label="Save drill" icon="check" fill="accent" size="large" onPress={savePreset} />}

      first={
        <>
          <TextField
            label="Name"
            value={config.name}
            onChangeText={name => setConfig({...config, name})}
            error={hasSubmitted ? errors.name : undefined}
            placeholder="What are you training?"
            maxLength={MAX_DRILL_NAME_LENGTH}
          />
          <TotalTimeCard config={config} errors={errors} />
        </>
      }
      second={
        <>
          <IntervalFields {...fieldProps} />
          <SoundFields {...fieldProps} />
        </>
      }
    />
  );
}
