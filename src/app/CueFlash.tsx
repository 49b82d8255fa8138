import {reaction} from 'mobx';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {layoutStyles} from '../components/layoutStyles';
import {useServices} from '../services/ServicesContext';
import {useAppTheme} from '../theme/useAppTheme';

const FLASH_DURATION_MS = 160;

/** Flashes over every screen at each cue that cannot be heard. */
export function CueFlash(): ReactElement | null {
  const {cueScheduler, clock} = useServices();
  const {colors} = useAppTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(
    () =>
      reaction(
        () => cueScheduler.flashCount,
        () => {
          setIsVisible(true);
          clock.scheduleTimeout(() => setIsVisible(false), FLASH_DURATION_MS);
        },
      ),
    [clock, cueScheduler],
  );

  if (!isVisible) return null;
  // The fill contrasts with the background, and the border with the accent-filled countdown board.
  return (
    <View
      testID="cue-flash"
      style={[
        layoutStyles.overlay,
        styles.flash,
        {backgroundColor: colors.text, borderColor: colors.background},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flash: {borderWidth: 36, opacity: 0.88},
});
