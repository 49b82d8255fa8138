import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconPicture} from '../../../components/IconPicture';
import {StatsCard} from '../../../components/StatsCard';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {formatDuration} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {PHASE_STYLES} from '../phaseStyles';

export const DrillResult = observer(function DrillResult() {
  const {preset, state} = useServices().drillStore;
  const {isShort} = useScreenLayout();
  const {label, color} = PHASE_STYLES.done;
  return (
    <>
      <View style={styles.banner}>
        {!isShort && <IconPicture icon="flag-checkered" color={color} />}
        <AppText role="status" aria-live="polite" variant="display" color={color}>
          {label}
        </AppText>
      </View>
      <StatsCard
        stats={[
          {label: 'Rounds completed', value: `${state.completedRounds}/${preset.rounds}`},
          {label: 'Total time', value: formatDuration(state.activeMs)},
        ]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  banner: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
