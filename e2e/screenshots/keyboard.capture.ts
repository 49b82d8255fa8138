import {saveScreenshot} from '../support/captureScreen';
import {DEVICES, emulateDevice} from '../support/devices';
import {test} from '../support/fixtures';
import {FORMS, openKeyboard} from '../support/keyboardSteps';

for (const form of FORMS) {
  test(`keyboard over ${form.name}`, async ({app, page}) => {
    await openKeyboard(app, form, 'phone');
    for (const [deviceName, {keyboardHeight}] of Object.entries(DEVICES)) {
      await emulateDevice(page, deviceName);
      await app.showKeyboard(keyboardHeight);
      await saveScreenshot(page, `keyboard-${form.name}`, deviceName);
    }
  });
}
