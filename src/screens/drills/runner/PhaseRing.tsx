import {untracked} from 'mobx';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ClockDigits} from '../../../components/ClockDigits';
import {ProgressRing} from '../../../components/ProgressRing';
import {PulseView} from '../../../components/PulseView';
import type {DrillState} from '../../../domain/drill/drillRun';
import {getIntervalDurationMs} from '../../../domain/drill/drillTimeline';
import {formatCountdown} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {getDrillColor, PHASE_STYLES} from '../phaseStyles';
import {useDrillValue} from './useDrillValue';

function formatCaption({isPaused, nextInterval}: DrillState): string {
  if (isPaused) return 'Paused';
  if (!nextInterval) return 'Last round';
  return `Next: ${nextInterval.phase} ${formatCountdown(getIntervalDurationMs(nextInterval))}`;
}

/** Text inside the ring is part of the diagram: it scales with the ring, not with the system font. */
function createFontStyle(fontSize: number): {fontSize: number; lineHeight: number} {
  return {fontSize, lineHeight: Math.ceil(fontSize * 1.2)};
}

export const PhaseRing = observer(function PhaseRing() {
  const {drillStore} = useServices();
  const view = useDrillValue(state => ({
    phaseKey: `${state.phase} ${state.roundNumber}`,
    label: PHASE_STYLES[state.phase].label,
    color: getDrillColor(state),
    time: formatCountdown(state.phaseRemainingMs),
    caption: formatCaption(state),
    isPaused: state.isPaused,
  }));
  // The exact time changes at every tick. Reading it untracked updates the ring only when `view` changes.
  const {phaseRemainingMs, phaseDurationMs} = untracked(() => drillStore.state);

  return (
    <ProgressRing
      remainingMs={phaseRemainingMs}
      durationMs={phaseDurationMs}
      isRunning={!view.isPaused}
      color={view.color}
    >
      {diameter => (
        <>
          <PulseView value={view.phaseKey}>
            <AppText
              role="status"
              aria-live="polite"
              variant="headline"
              color={view.color}
              allowFontScaling={false}
              style={createFontStyle(diameter * 0.125)}
            >
              {view.label}
            </AppText>
          </PulseView>
          <ClockDigits
            text={view.time}
            longestText={formatCountdown(phaseDurationMs)}
            accessibilityLabel={view.label}
            color={view.isPaused ? 'secondaryText' : 'text'}
            style={styles.digits}
          />
          <AppText
            color="secondaryText"
            allowFontScaling={false}
            style={[styles.caption, createFontStyle(Math.max(15, diameter * 0.05))]}
          >
            {view.caption}
          </AppText>
        </>
      )}
    </ProgressRing>
  );
});

const styles = StyleSheet.create({
  digits: {alignSelf: 'center', width: '72%', height: '35%'},
  caption: {marginBottom: '6%'},
});
