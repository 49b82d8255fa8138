import {compareStructural} from 'mobx';
import {type ReactElement, useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {AdaptiveColumns} from '../../../components/AdaptiveColumns';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {TextField} from '../../../components/TextField';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {type DrillConfig, type DrillPreset, validateDrillConfig} from '../../../domain/drill/drillPreset';
import {useServices} from '../../../services/ServicesContext';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';
import {IntervalFields} from './IntervalFields';
import {SoundFields} from './SoundFields';
import {TotalTimeCard} from './TotalTimeCard';

const MAX_NAME_LENGTH = 48;

interface Props {
  header: ReactElement;
  initialConfig: DrillConfig;
  /** The preset that a save replaces. Without it, a save creates one. */
  editedPreset?: DrillPreset;
}

export function DrillForm({header, initialConfig, editedPreset}: Props): ReactElement {
  const {drillPresetRepository, noticeStore, clock} = useServices();
  const navigation = useAppNavigation();
  const {hasColumns} = useScreenLayout();
  const [identity] = useState(() => editedPreset ?? {id: createUuid(), builtIn: false});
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
    const preset = {...identity, ...config, name: config.name.trim(), updatedAt: clock.getWallTimeMs()};
    await drillPresetRepository.savePresets([preset]);
    disableDiscardGuard();
    navigation.popTo('DrillPresets');
  });

  return (
    <Screen
      header={header}
      isFullWidth={hasColumns}
      footer={<Button label="Save drill" icon="check" fill="accent" size="large" onPress={savePreset} />}
    >
      <AdaptiveColumns
        first={
          <>
            <TextField
              label="Name"
              value={config.name}
              onChangeText={name => setConfig({...config, name})}
              error={hasSubmitted ? errors.name : undefined}
              placeholder="What are you training?"
              maxLength={MAX_NAME_LENGTH}
              returnKeyType="done"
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
    </Screen>
  );
}
