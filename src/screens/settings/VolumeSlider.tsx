import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

import {useMeasuredSize} from '../../components/useMeasuredSize';
import {clampToRange} from '../../domain/range';
import {MIN_TOUCH_SIZE, radius} from '../../theme/layout';
import {useAppTheme} from '../../theme/useAppTheme';

const PERCENT_RANGE = {min: 0, max: 100};
const STEP_PERCENT = 10;
const THUMB_SIZE = 24;
const TRACK_HEIGHT = 8;
/** A drag starts after this horizontal distance, so that a vertical swipe scrolls the screen instead. */
const DRAG_THRESHOLD = 6;

interface Props {
  percent: number;
  onChange: (percent: number) => void;
}

/** A slider with a 48 pt touch area. Android's own slider responds only within its height of about 20 pt. */
export function VolumeSlider({percent, onChange}: Props): ReactElement {
  const {colors} = useAppTheme();
  const [size, handleLayout] = useMeasuredSize();

  function changePercent(exactPercent: number): void {
    const nextPercent = Math.round(clampToRange(exactPercent, PERCENT_RANGE) / STEP_PERCENT) * STEP_PERCENT;
    if (nextPercent !== percent) onChange(nextPercent);
  }

  function moveThumb(x: number): void {
    if (size) changePercent((100 * (x - THUMB_SIZE / 2)) / (size.width - THUMB_SIZE));
  }

  function handleTouch({x}: {x: number}): void {
    'worklet';
    scheduleOnRN(moveThumb, x);
  }

  const gesture = useCompetingGestures(
    usePanGesture({activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD], onUpdate: handleTouch}),
    useTapGesture({maxDistance: DRAG_THRESHOLD, onActivate: handleTouch}),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Cue volume"
        aria-valuetext={`${percent}%`}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          changePercent(percent + (nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT))
        }
        onLayout={handleLayout}
        style={styles.slider}
      >
        <View style={[styles.track, {backgroundColor: colors.outline}]}>
          <View style={[styles.filledTrack, {width: `${percent}%`, backgroundColor: colors.accent}]} />
          <View style={[styles.thumb, {backgroundColor: colors.accent, borderColor: colors.card}]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2},
  track: {height: TRACK_HEIGHT, flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill},
  filledTrack: {height: TRACK_HEIGHT, borderRadius: radius.pill},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
