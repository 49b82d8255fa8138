import {render, screen} from '@testing-library/react-native';

import {createTestAdapters} from '../../test/createTestServices';
import {countReturnedRows, prepareSeasons} from '../../test/launchReads';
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

async function countRowsReadAtLaunch(seasonCount) {
  const adapters = await createTestAdapters({records: prepareSeasons(seasonCount)});
  const counter = countReturnedRows(await adapters.storage.createAdapter());
  const {unmount} = await render(<App adapters={adapters} />);
  await screen.findByText('Spring Open');
  await unmount();
  return counter.rowCount;
}

it('reads the same number of rows at launch with twice the data', async () => {
  expect(await countRowsReadAtLaunch(8)).toBe(await countRowsReadAtLaunch(4));
});
