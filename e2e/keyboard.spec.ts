import {emulateDevice} from './support/devices';
import {expect, test} from './support/fixtures';
import {FORMS, openKeyboard} from './support/keyboardSteps';
import {tapControls} from './support/scoutingSteps';

for (const deviceName of ['small', 'landscape']) {
  for (const form of FORMS) {
    test(`the keyboard leaves "${form.fieldLabel}" of ${form.name} in view, ${deviceName}`, async ({app}) => {
      await openKeyboard(app, form, deviceName);

      await expect(app.getControl(form.fieldLabel, 'textbox')).toBeInViewport({ratio: 0.99});
    });
  }
}

test('a rotation keeps the text that is typed in a sheet', async ({app, page}) => {
  await app.openApp();
  await tapControls(app, ['Set up', 'League format', 'Save current rules']);
  await app.typeText('Format name', 'Club night');

  await emulateDevice(page, 'landscape');

  await expect(page.getByRole('dialog')).toHaveCSS('width', '640px');
  await expect(app.getControl('Format name', 'textbox')).toHaveValue('Club night');
});
