import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {HistoryLink} from '../../../components/HistoryLink';
import {IconPicture} from '../../../components/IconPicture';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SectionHeader} from '../../../components/SectionHeader';
import {SidePanelScreen} from '../../../components/SidePanelScreen';
import type {DrillPreset} from '../../../domain/drill/drillPreset';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {QueryView} from '../../common/QueryView';
import {useQuery} from '../../common/useQuery';
import type {ScreenProps} from '../../routes';
import {PresetCard} from './PresetCard';
import {PresetMenuSheet} from './PresetMenuSheet';
import {PresetsFooter} from './PresetsFooter';
import {useDrillStart} from './useDrillStart';

export function DrillPresetsScreen({navigation}: ScreenProps<'DrillPresets'>): ReactElement {
  const {drillPresetRepository} = useServices();
  const query = useQuery(() => drillPresetRepository.observePresets(), [drillPresetRepository]);
  const historyLink = <HistoryLink onPress={() => navigation.navigate('DrillHistory')} />;
  return (
    <SidePanelScreen
      header={<ScreenHeader title="Drills" onBack={navigation.goBack} actions={historyLink} />}
      footer={query.value && <PresetsFooter isListEmpty={query.value.length === 0} />}
    >
      <QueryView query={query}>
        {presets => (presets.length === 0 ? <NoPresets /> : <PresetList presets={presets} />)}
      </QueryView>
    </SidePanelScreen>
  );
}

function PresetList({presets}: {presets: DrillPreset[]}): ReactElement {
  const startDrill = useDrillStart();
  const [menuPreset, setMenuPreset] = useState<DrillPreset | null>(null);

  function renderPreset({item: preset, index}: {item: DrillPreset; index: number}): ReactElement {
    const isFirstOfGroup = presets[index - 1]?.builtIn !== preset.builtIn;
    return (
      <View style={styles.item}>
        {isFirstOfGroup && <SectionHeader title={preset.builtIn ? 'Built-in drills' : 'Your drills'} />}
        <PresetCard
          preset={preset}
          onStart={() => startDrill(preset)}
          onMenuPress={() => setMenuPreset(preset)}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={presets}
        keyExtractor={preset => preset.id}
        renderItem={renderPreset}
        maintainVisibleContentPosition={{disabled: true}}
      />
      {menuPreset && <PresetMenuSheet preset={menuPreset} onClose={() => setMenuPreset(null)} />}
    </>
  );
}

function NoPresets(): ReactElement {
  return (
    <EmptyState
      picture={<IconPicture icon="metronome" />}
      title="No drills"
      message="Build your own from work, rest and rounds, or bring back the built-in ones."
    />
  );
}

const styles = StyleSheet.create({
  item: {gap: spacing.small, paddingBottom: spacing.gap},
});
