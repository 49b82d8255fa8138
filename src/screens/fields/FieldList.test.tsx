import {screen, waitFor} from '@testing-library/react-native';

import {pressControl, renderApp, typeText} from '../../../test/renderApp';
import {prepareDelete, prepareSave} from '../../database/operations';
import {settingsTable} from '../../database/tables/appTables';
import {fieldTemplatesTable} from '../../database/tables/fieldTables';
import {createBuiltInFieldTemplates} from '../../domain/field/builtInFieldTemplates';
import {DEFAULT_SETTINGS} from '../../domain/settings/settings';

async function openFields(records = []) {
  const app = await renderApp({records});
  await pressControl('Scouting');
  await pressControl('Fields', 'radio');
  return app;
}

it('shows the empty state when no template is stored', async () => {
  await openFields(createBuiltInFieldTemplates().map(({id}) => prepareDelete(fieldTemplatesTable, id)));

  expect(await screen.findByText('No fields yet')).toBeOnTheScreen();
});

it('shows sizes in the unit of the settings', async () => {
  await openFields([prepareSave(settingsTable, {...DEFAULT_SETTINGS, lengthUnit: 'metres'})]);

  expect(await screen.findAllByText('45.7 × 36.6 m')).toHaveLength(3);
});

describe('the menu of a template', () => {
  let app;

  beforeEach(async () => {
    app = await openFields();
    await pressControl('Options for Crossfire');
  });

  it('duplicates it', async () => {
    await pressControl('Duplicate');

    await screen.findByText('Crossfire copy');
    expect(screen.getAllByText('56 bunkers')).toHaveLength(2);
  });

  it('renames it without the surrounding spaces', async () => {
    await pressControl('Rename');
    await typeText('Name', ' Łódź <1> 🎯 ');
    await pressControl('Done');

    expect(await screen.findByRole('button', {name: 'Options for Łódź <1> 🎯'})).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await pressControl('Rename');
    await typeText('Name', '  ');
    await pressControl('Done');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    await pressControl('Rename');
    await typeText('Name', 'Spring Open');
    await pressControl('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('shares it as a file', async () => {
    await pressControl('Share field file');

    await waitFor(() =>
      expect(app.fileSharer.shareJson).toHaveBeenCalledWith(
        expect.any(String),
        expect.stringContaining('Crossfire'),
      ),
    );
  });

  it('deletes it after a confirmation', async () => {
    await pressControl('Delete field');
    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText('56 bunkers')).toBeNull());
  });

  it('keeps it in the list when the deletion fails', async () => {
    await app.storage.setFull(true);

    await pressControl('Delete field');
    await pressControl('Delete');

    await screen.findByText(/^Storage full/);
    expect(screen.getByText('56 bunkers', {includeHiddenElements: true})).toBeOnTheScreen();
  });
});
