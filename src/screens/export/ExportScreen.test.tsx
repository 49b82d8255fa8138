import {act, screen, waitFor} from '@testing-library/react-native';
import {PixelRatio, StyleSheet} from 'react-native';

import {buildEventData, repeatPoint} from '../../../test/analyticsBuilders';
import {renderAnalyticsRoute} from '../../../test/renderAnalyticsRoute';
import {pressControl} from '../../../test/renderApp';

const POINT = {players: [{bunker: 'Home', out: 'break'}, 'Home'], lanes: [['God (far)', 'kill']]};
const GAME_SUBJECT = {kind: 'game', gameId: 'prelim'};
const REPORT_SUBJECT = {kind: 'report', teamId: 'northside'};

function renderGameExport(pointCount, options = {}) {
  return renderAnalyticsRoute(
    [buildEventData(repeatPoint(pointCount, POINT), options)],
    'Export',
    GAME_SUBJECT,
  );
}

/** Presses "Share image", and returns the names of the shared files. */
async function shareImages({fileSharer}) {
  await pressControl('Share image');
  await waitFor(() => expect(fileSharer.shareImages).toHaveBeenCalled());
  return fileSharer.shareImages.mock.calls[0][0].map(file => file.fileName);
}

/** Presses "Share image", and keeps the first capture pending until `finishCapture` is called. */
async function startCapture({imageCapture}) {
  let resolveCapture;
  imageCapture.captureView.mockReturnValueOnce(new Promise(resolve => (resolveCapture = resolve)));
  await pressControl('Share image');
  await waitFor(() => expect(imageCapture.captureView).toHaveBeenCalled());
  return {finishCapture: () => act(async () => resolveCapture('file:///cache/capture.png'))};
}

afterEach(() => jest.spyOn(PixelRatio, 'get').mockRestore());

it('shares a game of seven points as two numbered images', async () => {
  const services = await renderGameExport(7);

  expect(await shareImages(services)).toEqual(['northside-prelim-1-of-2.png', 'northside-prelim-2-of-2.png']);
});

it('derives a valid file name from a team name with special characters', async () => {
  const services = await renderGameExport(1, {teamName: 'Łódź "A/B" <1> 🎯'});

  expect(await shareImages(services)).toEqual(['lodz-a-b-1-prelim.png']);
});

it('asks for a point when the game has none', async () => {
  await renderGameExport(0);

  expect(await screen.findByText('Scout at least one point.')).toBeVisible();
});

it('shows progress while an image is captured', async () => {
  await startCapture(await renderGameExport(7));

  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Creating image 1 of 2');
});

it.each([1.33125, 2, 2.625, 3])(
  'lays the captured view out at the PNG’s size at pixel ratio %p',
  async pixelRatio => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

    await startCapture(await renderGameExport(3));

    const [capturedView] = screen.getByTestId('image-capture', {includeHiddenElements: true}).children;
    const {width, height} = StyleSheet.flatten(capturedView.props.style);
    expect([width * pixelRatio, height * pixelRatio]).toEqual([expect.closeTo(2200), expect.closeTo(1350)]);
  },
);

it('shares nothing when "Cancel" is pressed during a capture', async () => {
  const services = await renderGameExport(1);
  const {finishCapture} = await startCapture(services);

  await pressControl('Cancel');
  await finishCapture();

  expect(services.fileSharer.shareImages).not.toHaveBeenCalled();
});

it('shares nothing when the screen closes during a capture', async () => {
  const services = await renderGameExport(1);
  const {finishCapture} = await startCapture(services);

  await screen.unmount();
  await finishCapture();

  expect(services.fileSharer.shareImages).not.toHaveBeenCalled();
});

it('reports a file that cannot be written for sharing', async () => {
  const services = await renderGameExport(1);
  services.fileSharer.shareImages.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Share image');

  expect(await screen.findByText('Image could not be created')).toBeVisible();
});

it.each([GAME_SUBJECT, REPORT_SUBJECT])(
  'disables font scaling for all text in a $kind image',
  async subject => {
    await startCapture(await renderAnalyticsRoute([buildEventData([POINT])], 'Export', subject));

    const texts = screen
      .getByTestId('image-capture', {includeHiddenElements: true})
      .queryAll(node => node.type === 'Text');

    expect(new Set(texts.map(text => text.props.allowFontScaling))).toEqual(new Set([false]));
  },
);

it('shares only the point that is picked under the preview of a game', async () => {
  const app = await renderGameExport(3);

  await pressControl('Point 2', 'radio');
  await screen.findByText('One point');

  expect(await shareImages(app)).toEqual(['northside-prelim-point-2.png']);
});

it('shares nothing when another point is picked during the capture', async () => {
  const app = await renderGameExport(3);
  const {finishCapture} = await startCapture(app);

  await pressControl('Point 2', 'radio');
  await finishCapture();

  expect(app.fileSharer.shareImages).not.toHaveBeenCalled();
});
