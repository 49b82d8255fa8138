import {fireEvent, screen} from '@testing-library/react-native';

import {pressControl, renderApp, rotateWindow, typeText} from '../../../test/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Scouting');
  await pressControl('Fields', 'radio');
  await pressControl('Crossfire');
});

async function selectBunker(name) {
  await fireEvent(await screen.findByLabelText(name), 'accessibilityTap');
}

async function deleteHome() {
  await selectBunker('Home');
  await pressControl('Delete');
}

it('highlights "Snake 1", " snake 1" and their mirrors with the unique-name error', async () => {
  await selectBunker('Snake 2');
  await pressControl('Rename Snake 2');
  await typeText('Name', ' snake 1');
  await pressControl('Done');

  await pressControl('Save');

  await screen.findByText('Names must be unique. Rename the highlighted bunkers.');
  expect(screen.getAllByTestId('duplicate-mark', {includeHiddenElements: true})).toHaveLength(4);
});

it('asks before "Back" discards changes', async () => {
  await deleteHome();

  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('lists the saved field after "Discard"', async () => {
  await deleteHome();

  await pressControl('Back');
  await pressControl('Discard');

  expect(await screen.findByText('56 bunkers')).toBeOnTheScreen();
});

it('saves the edits on "Retry" after a full disk', async () => {
  await deleteHome();
  await app.storage.setFull(true);
  await pressControl('Save');
  await screen.findByText(/^Storage full/);
  await app.storage.setFull(false);

  await pressControl('Retry');

  await screen.findByLabelText('Options for Crossfire');
  expect(screen.getByText('54 bunkers')).toBeOnTheScreen();
});

it('changes the length of the field in steps of 5 ft', async () => {
  await pressControl('Field options');

  await pressControl('Increase Length');

  expect(await screen.findByText('155 ft')).toBeOnTheScreen();
});

it('explains a picture that cannot be opened', async () => {
  app.imagePicker.pickImage.mockRejectedValue(new Error('no decodable image'));
  await pressControl('Field options');

  await pressControl('Trace a picture');

  expect(await screen.findByText('That picture could not be opened. Try another one.')).toBeOnTheScreen();
});

it('keeps "Retry" of a failed save after a rotation', async () => {
  await deleteHome();
  await app.storage.setFull(true);
  await pressControl('Save');
  await screen.findByRole('button', {name: 'Retry'});

  await rotateWindow();

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
