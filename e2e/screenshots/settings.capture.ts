import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('settings', async ({app, page}) => {
  await app.openApp();
  await app.tapControl('Settings');
  await captureScreen(page, 'settings');
  await app.getControl('Cue volume', 'slider').tap({position: {x: 4, y: 24}});
  await captureScreen(page, 'settings-volume-off');
  await app.tapControl('Theme 30, Merlot', 'radio');
  await app.getControl('Delete all data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-themes');
});

test('settings without audio', async ({app, page}) => {
  await app.openApp({fault: 'audio'});
  await app.tapControl('Settings');
  await app.tapControl('Test sound');
  await app.advanceTime(500);
  await captureScreen(page, 'settings-audio-failure');
});

test('about', async ({app, page}) => {
  await app.openApp();
  await app.tapControl('Settings');
  await app.tapControl('About');
  await captureScreen(page, 'settings-about');
  await app.tapControl('Licences');
  await captureScreen(page, 'settings-licenses');
  await app.tapControl('Barlow');
  await captureScreen(page, 'settings-license');
});
