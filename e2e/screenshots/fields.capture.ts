import {captureScreen} from '../support/captureScreen';
import {
  getFieldPoint,
  moveFingers,
  openEditor,
  openFields,
  openFieldsTab,
  pickLayoutPicture,
  renameSelection,
  tapField,
} from '../support/fieldSteps';
import {test} from '../support/fixtures';

test('field list', async ({app, page}) => {
  await openFields(app);
  await captureScreen(page, 'fields-list');
  await app.tapControl('Options for Fortress');
  await app.tapControl('Rename');
  await app.typeText('Name', 'Mid-Atlantic Major 2027, Sunday practice');
  await app.tapControl('Done');
  await app.tapControl(/^Options for Mid/);
  await captureScreen(page, 'fields-menu');
  await app.tapControl('Delete field');
  await captureScreen(page, 'fields-delete');
  await app.tapControl('Delete');
  for (const name of ['Crossfire', 'Switchback']) {
    await app.tapControl(`Options for ${name}`);
    await app.tapControl('Delete field');
    await app.tapControl('Delete');
  }
  await captureScreen(page, 'fields-empty');
});

test('editing a template', async ({app, page}) => {
  await openFields(app);
  await openEditor(app, 'Crossfire');
  await captureScreen(page, 'field-editor');
  await app.tapControl('Zoom in');
  await app.tapControl('Brick');
  await captureScreen(page, 'field-editor-zoomed');
  await app.tapControl('Zoom out');
  await renameSelection(app, 'snake 1');
  await app.tapControl('Save');
  await captureScreen(page, 'field-editor-duplicate-names');
  await tapField(app, 3, 105);
  await captureScreen(page, 'field-editor-zone');
  await app.tapControl('Field options');
  await captureScreen(page, 'field-editor-options');
  await page.reload();
  await openFieldsTab(app);
  await captureScreen(page, 'fields-unsaved');
});

test('a new field', async ({app, page}) => {
  await openFields(app);
  await openEditor(app, 'New field');
  await captureScreen(page, 'field-editor-new');
  await pickLayoutPicture(app);
  await captureScreen(page, 'field-editor-picture');
  await tapField(app, 15, 12);
  await tapField(app, 135, 108);
  await app.tapControl('Medium dorito', 'radio');
  await tapField(app, 34, 11);
  await captureScreen(page, 'field-editor-tracing');
  await app.tapControl('Rename Dorito 1');
  await captureScreen(page, 'field-editor-rename');
  await app.tapControl('Close');
  await app.tapControl('Gap', 'radio');
  await app.dragFinger(await getFieldPoint(app, 38, 12), await getFieldPoint(app, 51, 13));
  await app.tapControl('Zone', 'radio');
  await captureScreen(page, 'field-editor-no-zones');
  for (const [depthFt, offsetFt] of [
    [10, 80],
    [10, 115],
    [65, 115],
    [65, 90],
  ])
    await tapField(app, depthFt, offsetFt);
  await captureScreen(page, 'field-editor-new-zone');
});

test('dragging', async ({app, page}) => {
  await openFields(app);
  await openEditor(app, 'Switchback');
  await app.tapControl('Gap', 'radio');
  await captureScreen(page, 'field-editor-gaps');
  await app.tapControl('Select', 'radio');
  await moveFingers(app, [[await getFieldPoint(app, 46, 58), await getFieldPoint(app, 22, 62)]]);
  await captureScreen(page, 'field-editor-drag');
});
