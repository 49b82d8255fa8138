import {tapAfterDelay} from './matchSteps';

/** Starts a rep on the Practice Clock, and stops it `durationMs` after the horn. */
export async function timeRep(app, durationMs) {
  await tapAfterDelay(app, 1000, 'Start');
  await tapAfterDelay(app, 10_000 + durationMs, 'Stop');
}

export async function logRep(app, durationMs, outcome) {
  await timeRep(app, durationMs);
  await app.tapControl(outcome, 'radio');
  await tapAfterDelay(app, 1000, 'Save');
  await app.getText('Ready').waitFor();
}

/** Types `text` on the number pad of the editor's field. `inputLabel` is "Number", "Minutes" or "Seconds". */
export async function enterNumber(app, fieldName, inputLabel, text) {
  await app.tapControl(fieldName);
  await app.typeText(inputLabel, text);
  await app.tapControl('Done');
}
