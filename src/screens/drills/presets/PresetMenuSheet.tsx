import type {ReactElement} from 'react';

import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';
import type {DrillPreset} from '../../../domain/drill/drillPreset';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';

export function PresetMenuSheet({preset, onClose}: {preset: DrillPreset; onClose: () => void}): ReactElement {
  const {drillPresetRepository, confirmationStore, tapGuard} = useServices();
  const navigation = useAppNavigation();

  const deletePreset = useSave(async () => {
    await drillPresetRepository.deletePreset(preset.id);
    onClose();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmationStore.requestConfirmation({
      title: 'Delete this drill?',
      message: `“${preset.name}” is removed from the list. Its sessions stay in your history.`,
      confirmLabel: 'Delete drill',
      isDestructive: true,
    });
    if (isConfirmed) await deletePreset();
  }

  function openEditor(isCopy: boolean): void {
    onClose();
    navigation.navigate('DrillEditor', {presetId: preset.id, isCopy});
  }

  return (
    <MenuSheet title={preset.name} onClose={onClose}>
      <MenuRow label="Edit" icon="pencil-outline" onPress={() => openEditor(false)} />
      <MenuRow label="Duplicate" icon="content-copy" onPress={() => openEditor(true)} />
      <MenuRow
        label="Delete"
        icon="trash-can-outline"
        color="error"
        trailing={null}
        onPress={tapGuard.guardHandler(confirmDeletion)}
      />
    </MenuSheet>
  );
}
