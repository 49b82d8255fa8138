import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {Row} from '../../../components/Row';
import {BUILT_IN_DRILL_PRESETS} from '../../../domain/drill/builtInDrillPresets';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';

export const PresetsFooter = observer(function PresetsFooter({isListEmpty}: {isListEmpty: boolean}) {
  const {drillStore, drillPresetRepository} = useServices();
  const navigation = useAppNavigation();
  const restorePresets = useSave(() => drillPresetRepository.savePresets(BUILT_IN_DRILL_PRESETS));
  return (
    <Row align="stretch" style={styles.buttons}>
      <Button
        label="New drill"
        icon="plus"
        onPress={() => navigation.navigate('DrillEditor', {})}
        style={styles.button}
      />
      {isListEmpty && (
        <Button
          label="Restore built-in drills"
          icon="restore"
          fill="accent"
          onPress={restorePresets}
          style={styles.button}
        />
      )}
      {drillStore.status !== 'idle' && (
        <Button
          label={drillStore.status === 'running' ? 'Back to drill' : 'Save last drill'}
          fill="accent"
          onPress={() => navigation.navigate('DrillRunner')}
          style={styles.button}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1, maxWidth: '100%'},
});
