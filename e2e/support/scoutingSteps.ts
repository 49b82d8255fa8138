import type {AppDriver} from './AppDriver';
import {getTargetCenter} from './fieldSteps';

export const BREAKOUT = ['Dorito 1', 'Tower', 'Home', 'Can', 'Snake 1'];

/** Starts on the Events tab and ends on the new event. */
export async function createEvent(app: AppDriver, name: string, templateName = 'Crossfire') {
  await app.tapControl('Create Event');
  await app.typeText('Event name', name);
  await app.tapControl(templateName, 'radio');
  await app.tapControl('Create Event');
  await app.getControl('Event options').waitFor();
}

/** Starts on an event and ends on the new game. */
export async function addGame(app: AppDriver, teamName: string, label: string) {
  await app.tapControl('Add game');
  await app.typeText('Opponent', teamName);
  await app.typeText('Label', label);
  await app.tapControl('Create game');
}

/** Opens the empty board of point 4 in Northside's "Prelim 2" of the sample dataset. */
export async function openSampleBoard(app: AppDriver) {
  await app.openApp({dataset: 'sample'});
  await tapControls(app, ['Scouting', 'Spring Open', 'Northside, Prelim 2', 'Add Point']);
  await app.page.getByTestId('field').waitFor();
}

export async function tapControls(app: AppDriver, names: (string | RegExp)[]) {
  for (const name of names) await app.tapControl(name);
}

export async function dragBetweenTargets(app: AppDriver, fromName: string, toName: string) {
  await app.dragFinger(await getTargetCenter(app, fromName), await getTargetCenter(app, toName));
}
