import type {Stopwatch} from '../../domain/time/stopwatch';
import type {Timer} from './Timer';

/** Applies a command to the stopwatch of the timer's run, unless the run has finished, possibly since the last tick. */
export function updateStopwatch<Run extends {stopwatch: Stopwatch}>(
  timer: Timer<Run>,
  applyCommand: (stopwatch: Stopwatch, elapsedMs: number) => Stopwatch,
): void {
  timer.updateRun((run, elapsedMs) =>
    timer.isRunning ? {...run, stopwatch: applyCommand(run.stopwatch, elapsedMs)} : run,
  );
}
