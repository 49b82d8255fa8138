import fc from 'fast-check';

import {createTestServices} from '../../../test/createTestServices';
import {buildBunker, buildLayout, buildZone, createTouch} from '../../../test/fieldBuilders';
import {createBuiltInFieldTemplates} from '../../domain/field/builtInFieldTemplates';
import {fieldLayoutSchema, findItem, listItems} from '../../domain/field/fieldLayout';
import {listZonesAt} from '../../domain/field/hitTesting';
import {startEditorDrag} from './editorDrags';
import {handleEditorTap} from './editorTaps';

const CAN = buildBunker('Can 1', 30, 30);
let editor;

async function openEditor(layout, lockedIds = []) {
  const services = await createTestServices();
  editor = await services.openFieldEditor({
    draftId: 'draft',
    initialField: {name: 'Field', layout},
    lockedItemIds: new Set(lockedIds),
  });
}

function tapField(...pointsFt) {
  for (const pointFt of pointsFt) handleEditorTap(editor, createTouch(...pointFt));
}

function dragFinger(startFt, endFt) {
  startEditorDrag(editor, createTouch(...startFt))?.onEnd(createTouch(...endFt));
}

describe('bunkers', () => {
  beforeEach(() => openEditor(buildLayout(CAN)));

  it('enters a valid 56-bunker layout with 30 taps on the field', async () => {
    const sources = createBuiltInFieldTemplates()[0].layout.bunkers.slice(0, 30);
    await openEditor(buildLayout());

    for (const {shape, x, y} of sources) {
      editor.selectShape(shape);
      tapField([x * 150, y * 120]);
    }

    expect([editor.layout.bunkers.length, editor.validateField()]).toEqual([56, true]);
  });

  it('refuses to save a field with no bunkers', async () => {
    await openEditor(buildLayout());

    expect([editor.validateField(), editor.feedback]).toEqual([false, 'noBunkers']);
  });

  it('snaps a bunker placed near the center line onto it', () => {
    editor.selectShape('temple');

    tapField([73, 60]);

    expect(editor.selectedItem.x).toBe(0.5);
  });

  it('selects a tapped bunker instead of placing another on it', () => {
    editor.selectShape('temple');

    tapField([31, 31]);

    expect(editor.selectedItem).toBe(CAN);
  });

  it('moves a bunker by the distance of the drag', () => {
    dragFinger([33, 30], [48, 60]);

    expect(editor.layout.bunkers[0]).toMatchObject({x: expect.closeTo(0.3), y: 0.5});
  });

  it('drops the dragged item when a drag is canceled', () => {
    const drag = startEditorDrag(editor, createTouch(30, 30));
    drag.onMove(createTouch(50, 50));

    drag.onCancel();

    expect([editor.draggedItem, editor.hasUnsavedChanges]).toEqual([null, false]);
  });

  it('does not claim a drag in open field', () => {
    expect(startEditorDrag(editor, createTouch(60, 90))).toBeNull();
  });

  it('turns a bunker toward its dragged rotation handle', () => {
    tapField([30, 30]);

    dragFinger([40, 30], [30, 50]);

    expect(editor.selectedItem.rotationDeg).toBe(90);
  });

  it('restores a deleted pair with one undo', () => {
    tapField([30, 30]);
    editor.deleteSelection();

    editor.undoChange();

    expect(editor.layout.bunkers).toHaveLength(2);
  });
});

describe('gaps', () => {
  beforeEach(async () => {
    await openEditor(buildLayout(CAN));
    editor.selectTool('gap');
  });

  it('adds a gap along a drag that starts on a bunker', () => {
    dragFinger([30, 30], [30, 60]);

    expect(editor.layout.gaps[0]).toMatchObject({x1: 0.2, y1: 0.25, x2: 0.2, y2: 0.5});
  });

  it.each([
    ['at a bunker', [30, 30], ['Can 1 gap', 'Can 1 gap 2']],
    ['in open field', [60, 90], ['Gap 1', 'Gap 2']],
  ])('names two gaps that start %s', (_, startFt, expected) => {
    dragFinger(startFt, [30, 60]);
    dragFinger(startFt, [45, 60]);

    expect(editor.layout.gaps.filter(gap => gap.mirrorOf === null).map(gap => gap.name)).toEqual(expected);
  });

  it('refuses a gap that ends where it started', () => {
    dragFinger([30, 60], [30, 60]);

    expect([editor.layout.gaps, editor.feedback]).toEqual([[], 'itemTooSmall']);
  });
});

it.each([10, 110])('puts the standard zone "Snake side" over a snake at y = %i ft', async yFt => {
  const beam = buildBunker('Snake 1', 40, yFt, {shape: 'snakeBeam'});
  await openEditor(buildLayout(beam));

  editor.addStandardZones();

  expect(listZonesAt(editor.layout, beam)).toMatchObject([{name: 'Snake side'}]);
});

describe('a zone with three tapped corners', () => {
  beforeEach(async () => {
    await openEditor(buildLayout(CAN));
    editor.selectTool('zone');
    tapField([15, 60], [60, 60], [60, 90]);
  });

  it.each([
    ['a tap on its first corner', () => tapField([16, 61])],
    ['a change of tool', () => editor.selectTool('select')],
    ['a save', () => editor.validateField()],
  ])('is finished by %s', (_, runAction) => {
    runAction();

    expect(editor.layout.zones[0].points).toEqual([
      [0.1, 0.5],
      [0.4, 0.5],
      [0.4, 0.75],
    ]);
  });

  it('loses its last corner on undo', () => {
    editor.undoChange();

    expect(editor.zoneCorners).toHaveLength(2);
  });
});

describe('a selected zone', () => {
  beforeEach(async () => {
    await openEditor(buildLayout(CAN, buildZone('Zone 1', [15, 60], [60, 90])));
    tapField([25, 70]);
  });

  it('moves a dragged vertex', () => {
    dragFinger([15, 60], [0, 30]);

    expect(editor.layout.zones[0].points[0]).toEqual([0, 0.25]);
  });

  it('is deselected by a second tap', () => {
    tapField([25, 70]);

    expect(editor.selectedItem).toBeNull();
  });
});

describe('a pair whose mirror a mark refers to', () => {
  beforeEach(async () => {
    await openEditor(buildLayout(CAN), [`${CAN.id}-mirror`]);
    tapField([30, 30]);
  });

  it.each([
    ['deleted', () => editor.deleteSelection()],
    ['merged on the center line', () => dragFinger([30, 30], [75, 30])],
  ])('cannot be %s', (_, runAction) => {
    runAction();

    expect([editor.hasUnsavedChanges, editor.feedback]).toEqual([false, 'itemLocked']);
  });

  it('can be moved within its half', () => {
    dragFinger([30, 30], [30, 60]);

    expect(editor.layout.bunkers.map(bunker => bunker.y)).toEqual([0.5, 0.5]);
  });
});

describe('a traced picture', () => {
  beforeEach(async () => {
    await openEditor(buildLayout());
    editor.setPicture({uri: 'file:///layout.png', width: 1500, height: 1200});
  });

  it('is stretched so that two tapped corners become the corners of the field', () => {
    tapField([37.5, 90], [112.5, 30]);

    expect(editor.picture.placement).toMatchObject({
      x: expect.closeTo(-0.5),
      y: expect.closeTo(-0.5),
      width: expect.closeTo(2),
      height: expect.closeTo(2),
    });
  });

  it('is not stretched by two corners of one side', () => {
    tapField([37.5, 90], [112.5, 90]);

    expect(editor.picture.placement.height).toBeCloseTo(1);
  });

  it('follows a drag', () => {
    dragFinger([30, 30], [45, 30]);

    expect(editor.picture.placement.x).toBeCloseTo(0.1);
  });

  it('is not a change to the field', () => {
    expect(editor.hasUnsavedChanges).toBe(false);
  });
});

it('keeps the layout valid through any sequence of actions', async () => {
  const pointFt = fc.tuple(
    fc.nat(20).map(step => step * 7.5),
    fc.nat(4).map(step => step * 30),
  );
  const action = fc.oneof(
    pointFt.map(point => () => tapField(point)),
    fc.tuple(pointFt, pointFt).map(
      ([start, end]) =>
        () =>
          dragFinger(start, end),
    ),
    fc.constantFrom('select', 'bunker', 'gap', 'zone').map(tool => () => editor.selectTool(tool)),
    fc
      .constantFrom('toggleMirror', 'rotateSelection', 'deleteSelection', 'undoChange', 'redoChange')
      .map(methodName => () => editor[methodName]()),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(action, {minLength: 80, maxLength: 120}), async actions => {
      await openEditor(buildLayout(CAN), [CAN.id]);
      actions.forEach(runAction => runAction());

      const {layout} = editor;
      const mirrors = listItems(layout).filter(item => item.mirrorOf !== null);
      expect(fieldLayoutSchema.safeParse(layout).error).toBeUndefined();
      expect(editor.duplicateItems).toEqual([]);
      expect(findItem(layout, CAN.id)).not.toBeNull();
      for (const mirror of mirrors)
        expect(findItem(layout, mirror.mirrorOf)).toMatchObject({name: mirror.name, mirrorOf: null});
    }),
    {seed: 20_270_313, numRuns: 40},
  );
});
