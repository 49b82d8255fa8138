import {render, screen} from '@testing-library/react-native';

import {createTestAdapters} from '../../test/createTestServices';
import {pressControl} from '../../test/renderApp';
import {App} from './App';

async function renderWithFailingDatabase() {
  const adapters = await createTestAdapters();
  const createDatabaseAdapter = jest
    .fn(adapters.createDatabaseAdapter)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await render(<App adapters={{...adapters, createDatabaseAdapter}} />);
}

it('shows the failure screen when the database cannot be opened', async () => {
  await renderWithFailingDatabase();

  expect(await screen.findByText('Could not open your data')).toBeOnTheScreen();
});

it('shows Home when the retry opens the database', async () => {
  await renderWithFailingDatabase();

  await pressControl('Try again');

  expect(await screen.findByRole('heading', {name: 'Tournament Timer'})).toBeOnTheScreen();
});
