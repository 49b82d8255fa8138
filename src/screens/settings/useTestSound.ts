import {reaction} from 'mobx';
import {useEffect} from 'react';

import type {Cue} from '../../domain/cues/cue';
import {useServices} from '../../services/ServicesContext';

const TEST_CUES: Cue[] = [
  {sound: 'beep', elapsedMs: 100},
  {sound: 'startHorn', elapsedMs: 700},
];

/** Returns a function that plays a beep and the start horn at the cue volume. An audio failure shows a notice. */
export function useTestSound(): () => void {
  const {cuePreview, noticeStore} = useServices();

  useEffect(() => {
    const disposeReaction = reaction(
      () => cuePreview.scheduler.hasAudioFailed,
      hasAudioFailed => {
        if (hasAudioFailed)
          noticeStore.showNotice('Sound is not available right now. Clocks flash the screen instead.');
      },
    );
    return () => {
      disposeReaction();
      cuePreview.stopCues();
    };
  }, [cuePreview, noticeStore]);

  return () => cuePreview.playCues(TEST_CUES);
}
