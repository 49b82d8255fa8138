import {createTestServices, relaunchServices, waitForWrites} from '../../../test/createTestServices';
import {buildBunker, buildLayout} from '../../../test/fieldBuilders';

const CAN = buildBunker('Can 1', 30, 30);
const OPTIONS = {draftId: 'draft', initialField: {name: 'Saved', layout: buildLayout(CAN)}};
const EDITED_FIELD = {name: 'Edited', layout: buildLayout(buildBunker('Tree 1', 50, 50))};

let services;
let fieldDocument;

beforeEach(async () => {
  services = await createTestServices();
  ({fieldDocument} = await services.openFieldEditor(OPTIONS));
  fieldDocument.updateField(EDITED_FIELD);
  await waitForWrites(services);
});

async function getFieldAfterRelaunch(options = {}) {
  const relaunchedServices = await relaunchServices(services);
  return (await relaunchedServices.openFieldEditor({...OPTIONS, ...options})).fieldDocument.field;
}

function writeTemplate(field, deleteDraftOperation) {
  return services.fieldRepository.saveTemplate({...field, id: 'template', updatedAt: 1}, [
    deleteDraftOperation,
  ]);
}

it('restores unsaved changes after process death', async () => {
  expect(await getFieldAfterRelaunch()).toEqual(EDITED_FIELD);
});

it.each([
  ['a save', () => fieldDocument.saveField(writeTemplate)],
  ['a discard', () => fieldDocument.discardChanges()],
  ['an undo of every change', () => fieldDocument.history.undoChange()],
])('leaves no draft after %s', async (_, runAction) => {
  await runAction();

  expect(await getFieldAfterRelaunch()).toBe(OPTIONS.initialField);
});

it('keeps the draft when the save fails', async () => {
  await services.storage.setFull(true);
  await expect(fieldDocument.saveField(writeTemplate)).rejects.toThrow();
  await services.storage.setFull(false);

  expect(await getFieldAfterRelaunch()).toEqual(EDITED_FIELD);
});

it('returns a deleted pair to the draft when a mark now refers to it', async () => {
  const {layout} = await getFieldAfterRelaunch({lockedItemIds: new Set([CAN.id])});

  expect(layout.bunkers.map(bunker => bunker.name)).toEqual(['Tree 1', 'Tree 1', 'Can 1', 'Can 1']);
});

it('does not write an unmodified field', async () => {
  const writeField = jest.fn();
  fieldDocument.history.undoChange();

  await fieldDocument.saveField(writeField);

  expect(writeField).not.toHaveBeenCalled();
});
