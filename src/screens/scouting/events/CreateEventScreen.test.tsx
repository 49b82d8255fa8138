import {screen} from '@testing-library/react-native';

import {pressControl, renderApp, typeText} from '../../../../test/renderApp';

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Scouting');
  await pressControl('Create Event');
});

it('refuses a name of spaces only', async () => {
  await typeText('Event name', '  ');

  await pressControl('Create Event');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});

it('keeps the typed name when the disk is full', async () => {
  await typeText('Event name', 'Spring Open');
  await app.storage.setFull(true);

  await pressControl('Create Event');

  expect(await screen.findByText(/^Storage full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Spring Open');
});
