import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {layoutStyles} from '../../components/layoutStyles';
import {Row} from '../../components/Row';
import {useScreenLayout} from '../../components/useScreenLayout';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme/layout';
import {useTestSound} from './useTestSound';
import {VolumeSlider} from './VolumeSlider';

export const CueVolumeRow = observer(function CueVolumeRow() {
  const {settingsStore} = useServices();
  const {isNarrow} = useScreenLayout();
  const playTestSound = useTestSound();
  const volumePercent = Math.round(settingsStore.settings.cueVolume * 100);
  const isSilent = volumePercent === 0;

  return (
    <View style={styles.container}>
      <Row style={styles.row}>
        <View style={isNarrow && styles.narrowLabel}>
          <AppText>Cue volume</AppText>
          <AppText variant="caption" color="secondaryText">
            {isSilent ? 'Off' : `${volumePercent}%`}
          </AppText>
        </View>
        <Row style={styles.controls}>
          <View style={layoutStyles.fill}>
            <VolumeSlider
              percent={volumePercent}
              onChange={percent => settingsStore.updateSettings({cueVolume: percent / 100})}
            />
          </View>
          <Chip
            label="Test"
            accessibilityLabel="Test sound"
            icon="bullhorn-outline"
            disabled={isSilent}
            onPress={playTestSound}
          />
        </Row>
      </Row>
      {isSilent && (
        <AppText variant="caption" color="secondaryText">
          Clocks flash the screen at each cue instead.
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {gap: spacing.tiny, paddingVertical: 6},
  row: {flexWrap: 'wrap', rowGap: 0},
  narrowLabel: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.tiny,
  },
  controls: {flexGrow: 1, flexBasis: 190},
});
