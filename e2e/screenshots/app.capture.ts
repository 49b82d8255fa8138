import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('home on first use', async ({app, page}) => {
  await app.openApp();
  await captureScreen(page, 'home-first-use');
});

test('home with a season of data', async ({app, page}) => {
  await app.openApp({dataset: 'sample'});
  await captureScreen(page, 'home');
});

test('database failure', async ({app, page}) => {
  await app.openApp({fault: 'database'});
  await captureScreen(page, 'database-failure');
});
