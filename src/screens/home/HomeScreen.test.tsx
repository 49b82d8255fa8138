import {screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../../../test/renderApp';
import {createTestDatabase} from '../../../test/TestStorage';
import {leagueFormatsTable} from '../../database/tables/matchTables';

it('shows the point and the clock of the running match', async () => {
  const app = await renderApp();
  await pressControl('Start');
  await app.advanceTime(55_000);

  await pressControl('Back');

  expect(screen.getByText('Point 1 · 19:15')).toBeOnTheScreen();
});

it('opens Match Setup on "Start" when the last setup cannot be read', async () => {
  const {storage} = await createTestDatabase();
  const adapter = await storage.createAdapter();
  const queryRows = adapter.unsafeQueryRaw.bind(adapter);
  adapter.unsafeQueryRaw = (query, callback) =>
    query.table === leagueFormatsTable.name
      ? callback({error: new Error('disk I/O error')})
      : queryRows(query, callback);
  await renderApp({storage});

  await pressControl('Start');

  expect(await screen.findByText('Could not load')).toBeOnTheScreen();
});
