import {screen} from '@testing-library/react-native';

import {prepareEventRecords} from '../../../../dev/datasets/scoutingRecords';
import {
  buildEvent,
  buildEventData,
  buildFileText,
  buildGame,
  buildPickedFile,
  buildPoint,
} from '../../../../test/backupBuilders';
import {pressControl, renderApp} from '../../../../test/renderApp';

const STORED_DATA = buildEventData({points: [buildPoint('a1'), buildPoint('a2', {number: 2})]});
const CONFLICTING_DATA = buildEventData({
  games: [buildGame({id: 'other-game'})],
  points: [1, 2, 3].map(number => buildPoint(`b${number}`, {gameId: 'other-game', number})),
});
const CONFLICTING_TEXT = buildFileText(CONFLICTING_DATA);
const ANSWERED_TEXT = buildFileText({
  ...CONFLICTING_DATA,
  pointChoices: [{id: 'a1', updatedAt: 1, eventId: 'event', keptPointId: 'b1'}],
});

async function pickFile(text) {
  const app = await renderApp({
    records: prepareEventRecords({...STORED_DATA, event: buildEvent()}),
    filePicker: {pickFile: async () => buildPickedFile(text)},
  });
  await pressControl('Settings');
  await pressControl('Backups and data');
  await pressControl('Import a file');
  return app;
}

it.each([
  ['Update the app', CONFLICTING_TEXT.replace('"version":1', '"version":2')],
  ['File is incomplete', CONFLICTING_TEXT.slice(0, 500)],
  ['Not from this app', '{"workouts": []}'],
])('names the cause of a refusal: %s', async (name, text) => {
  await pickFile(text);

  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
});

it('shows what the file holds', async () => {
  await pickFile(CONFLICTING_TEXT);

  expect(await screen.findByLabelText('Scouted points, 3, 1 new · 2 scouted twice')).toBeOnTheScreen();
});

it('blocks the import until every conflict has an answer', async () => {
  await pickFile(CONFLICTING_TEXT);

  await pressControl('Point 1, Mine', 'radio');

  expect(screen.getByRole('button', {name: '1 point to choose'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Import'})).toBeNull();
});

it('counts the points of a game marked as different as new', async () => {
  await pickFile(CONFLICTING_TEXT);

  await pressControl('Two different games', 'switch');

  expect(screen.getByLabelText('Scouted points, 3, 3 new')).toBeOnTheScreen();
});

it('counts a game marked as different as new', async () => {
  await pickFile(CONFLICTING_TEXT);

  await pressControl('Two different games', 'switch');

  expect(screen.getByLabelText('Games, 1, 1 new')).toBeOnTheScreen();
});

it('preselects the point that the sender kept', async () => {
  await pickFile(ANSWERED_TEXT);

  expect(await screen.findByRole('radio', {name: 'Point 1, From file'})).toBeChecked();
});

it('leaves without a question when only the sender has answered', async () => {
  await pickFile(ANSWERED_TEXT);
  await screen.findByRole('radio', {name: 'Point 1, From file'});

  await pressControl('Back');

  expect(await screen.findByRole('heading', {name: 'Backups and data'})).toBeOnTheScreen();
});

it('asks before discarding the user’s answers', async () => {
  await pickFile(CONFLICTING_TEXT);
  await pressControl('Two different games', 'switch');

  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('opens the imported event', async () => {
  const {advanceTime} = await pickFile(JSON.stringify({...JSON.parse(CONFLICTING_TEXT), kind: 'event'}));
  await pressControl('All mine', 'radio');
  await pressControl('Import');
  await advanceTime(400);

  await pressControl('Open event');

  expect(await screen.findByRole('heading', {name: 'Spring Open'})).toBeOnTheScreen();
});

it('keeps the answers for a retry after a full disk', async () => {
  const {storage, advanceTime} = await pickFile(CONFLICTING_TEXT);
  await pressControl('All from file', 'radio');
  await storage.setFull(true);
  await pressControl('Import');
  await screen.findByText('Storage full — nothing was lost from the current screen');
  expect(screen.getByRole('radio', {name: 'All from file'})).toBeChecked();

  await storage.setFull(false);
  await advanceTime(400);
  await pressControl('Retry');

  expect(await screen.findByRole('heading', {name: 'Import complete'})).toBeOnTheScreen();
});
