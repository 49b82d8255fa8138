import {screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../../../../test/renderApp';
import {EVENT, prepareEvent} from '../../../../test/scoutingBuilders';
import {prepareSave} from '../../../database/operations';
import {getLayoutDraftId} from '../../../database/scouting/EventRepository';
import {draftsTable} from '../../../database/tables/appTables';

it('offers to resume a layout correction that was left unsaved', async () => {
  const draft = {id: getLayoutDraftId(EVENT.id), updatedAt: 0, value: EVENT};
  await renderApp({records: [...prepareEvent(), prepareSave(draftsTable, draft)]});

  for (const name of ['Scouting', 'Spring Open', /^Resume unsaved layout/]) await pressControl(name);

  expect(await screen.findByText('Your unsaved changes are back.')).toBeOnTheScreen();
});
