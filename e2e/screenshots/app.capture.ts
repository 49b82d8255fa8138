import {AppDriver} from '../support/AppDriver';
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

test('slow read', async ({app, page}) => {
  await app.openApp();
  await app.setFault('slow-read');
  await app.tapControl('Match history');
  await captureScreen(page, 'query-loading');
});

test('failed read', async ({app, page}) => {
  await app.openApp();
  await app.setFault('read');
  await app.tapControl('Match history');
  await captureScreen(page, 'query-error');
  await app.tapControl('Back');
  await app.tapControl('Drills');
  await captureScreen(page, 'query-error-drills');
  await app.tapControl('Back');
  await app.tapControl('Practice');
  await captureScreen(page, 'query-error-practice');
});

// React logs the error, which the `app` fixture would report as a failure.
test('render error', async ({page, defaultParameters}) => {
  await new AppDriver(page, defaultParameters).openApp({fault: 'render'});
  await captureScreen(page, 'render-error');
});
