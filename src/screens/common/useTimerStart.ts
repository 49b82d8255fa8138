import {Keyboard} from 'react-native';

import {useServices} from '../../services/ServicesContext';
import type {ConfirmationRequest} from '../../stores/ConfirmationStore';
import type {TimerKind} from '../../stores/timer/Timer';

const INTERRUPT_REQUESTS: Record<TimerKind, ConfirmationRequest> = {
  match: {
    title: 'A match is running',
    message: 'One timer runs at a time. The match ends now and goes to the history with its current score.',
    confirmLabel: 'End and start',
  },
  practice: {
    title: 'A practice rep is running',
    message: 'One timer runs at a time. The rep stops now and is not logged.',
    confirmLabel: 'Stop and start',
  },
  drill: {
    title: 'A drill is running',
    message: 'One timer runs at a time. The drill stops now and is not saved.',
    confirmLabel: 'Stop and start',
  },
};

/** Returns a function that calls `startTimer`, after asking to interrupt the running timer if there is one. */
export function useTimerStart(): (startTimer: () => void) => void {
  const {timerCoordinator, confirmationStore, tapGuard} = useServices();

  return tapGuard.guardHandler(async (startTimer: () => void) => {
    Keyboard.dismiss();
    const {runningTimer} = timerCoordinator;
    if (runningTimer) {
      const isConfirmed = await confirmationStore.requestConfirmation({
        ...INTERRUPT_REQUESTS[runningTimer.kind],
        isDestructive: true,
      });
      if (!isConfirmed) return;
      timerCoordinator.runningTimer?.delegate.interruptRun();
    }
    startTimer();
  });
}
