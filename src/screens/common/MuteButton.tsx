import {observer} from 'mobx-react-lite';

import {IconButton} from '../../components/IconButton';
import {useServices} from '../../services/ServicesContext';
import type {ColorName} from '../../theme/createColors';

export const MuteButton = observer(function MuteButton({color}: {color?: ColorName}) {
  const {settingsStore, cueScheduler} = useServices();
  const isSilent = settingsStore.timerVolume === 0 || cueScheduler.hasAudioFailed;
  return (
    <IconButton
      icon={isSilent ? 'volume-off' : 'volume-high'}
      color={color ?? (isSilent ? 'break' : 'text')}
      accessibilityLabel={settingsStore.isMuted ? 'Unmute' : 'Mute'}
      accessibilityHint="Without sound, the screen flashes at each cue"
      onPress={() => settingsStore.toggleMute()}
    />
  );
});
