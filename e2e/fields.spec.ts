import {
  getFieldPoint,
  getTargetCenter,
  openEditor,
  openFields,
  openFieldsTab,
  pickLayoutPicture,
  pinchOpen,
  renameSelection,
  tapField,
} from './support/fieldSteps';
import {expect, test} from './support/fixtures';

/** Matches a page position within 5 points. */
function matchPoint({x, y}) {
  return {x: expect.closeTo(x, -1), y: expect.closeTo(y, -1)};
}

async function measureDistance(app, firstName, secondName) {
  const [first, second] = [await getTargetCenter(app, firstName), await getTargetCenter(app, secondName)];
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test.describe('a new field', () => {
  test.beforeEach(async ({app}) => {
    await openFields(app);
    await openEditor(app, 'New field');
  });

  test('asks for unique names when two bunkers are named "Snake 1"', async ({app}) => {
    await tapField(app, 35, 110);
    await tapField(app, 55, 110);
    await renameSelection(app, 'Snake 1');

    await app.tapControl('Save');

    await expect(app.getText('Names must be unique. Rename the highlighted bunkers.')).toBeVisible();
  });

  test('is saved with a mirrored bunker, gap and zone', async ({app}) => {
    await tapField(app, 35, 110);
    await app.tapControl('Gap', 'radio');
    await app.dragFinger(await getFieldPoint(app, 15, 100), await getFieldPoint(app, 30, 110));
    await app.tapControl('Zone', 'radio');
    await tapField(app, 10, 10);
    await tapField(app, 60, 10);
    await tapField(app, 60, 40);
    await app.tapControl('Finish zone');

    await app.tapControl('Save');

    await app.getControl('Options for Field 1').waitFor();
    await expect(app.getControl('Field 1')).toContainText(/2 bunkers.*2 gaps · 2 zones/);
  });

  test('is restored after a reload', async ({app, page}) => {
    await tapField(app, 35, 110);
    await app.getText('2 bunkers').waitFor();
    // The preview's database reaches IndexedDB on an interval.
    await page.waitForTimeout(500);

    await page.reload();
    await openFieldsTab(app);
    await openEditor(app, 'Field 1');

    await expect(app.getControl('Snake 1')).toBeVisible();
  });

  test('aligns a picked picture by two corners', async ({app, page}) => {
    await pickLayoutPicture(app);

    await tapField(app, 15, 12);
    await tapField(app, 135, 108);

    await app.getControl('Save').waitFor();
    await expect(async () => {
      const pictureBox = await page.getByLabel('Traced picture').boundingBox();
      expect(pictureBox).toMatchObject(matchPoint(await getFieldPoint(app, 168.75, -15)));
    }).toPass();
  });
});

test.describe('a bundled field', () => {
  test.use({viewport: {width: 360, height: 780}});
  test.beforeEach(async ({app}) => {
    await openFields(app);
    await openEditor(app, 'Crossfire');
  });

  test('moves the mirror with a dragged bunker', async ({app}) => {
    await app.dragFinger(await getTargetCenter(app, 'Home'), await getFieldPoint(app, 8, 45));

    await expect
      .poll(() => getTargetCenter(app, 'Home (far)'))
      .toEqual(matchPoint(await getFieldPoint(app, 142, 45)));
  });

  test('zooms on a pinch that starts on bunkers, and moves none', async ({app}) => {
    const initialDistance = await measureDistance(app, 'Brick', 'Mini W');

    await pinchOpen(app, await getFieldPoint(app, 45, 60));

    await expect.poll(() => measureDistance(app, 'Brick', 'Mini W')).toBeGreaterThan(1.4 * initialDistance);
    await expect(app.getControl('Undo')).toBeDisabled();
  });

  test('selects the tapped bunker when zoomed in', async ({app}) => {
    await app.tapControl('Zoom in');

    await app.tapControl('Tower');

    await expect(app.getControl('Rename Tower')).toBeVisible();
  });

  test('pans on a drag that starts in open field', async ({app}) => {
    await app.tapControl('Zoom in');
    await expect(app.getControl('Dorito Corner')).toBeHidden();
    const home = await getTargetCenter(app, 'Home');

    await app.dragFinger({x: home.x - 65, y: home.y + 55}, {x: home.x + 150, y: home.y + 55});

    await expect(app.getControl('Dorito Corner')).toBeVisible();
  });
});
