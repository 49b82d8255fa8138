import {buildEntry, getItemId, LAYOUT, listBunkerNames} from '../../../test/scoutingBuilders';
import {createBuiltInFieldTemplates} from '../../domain/field/builtInFieldTemplates';
import {getItemCenter} from '../../domain/field/itemGeometry';
import {createProjection, toFieldTouch, toViewPoint} from '../../domain/field/projection';
import {updatePlayer} from '../../domain/scouting/entryEdits';
import {getItemByName} from '../../domain/scouting/examplePoint';
import {PointEditor} from './PointEditor';

const BREAKOUT = ['Dorito 1', 'Tower', 'Home', 'Can', 'Snake 1'];
/** The field on a 360 pt screen. */
const FIELD_WIDTH = 328;
const PROJECTION = createProjection(LAYOUT, {maxWidth: FIELD_WIDTH});
const OPEN_FIELD = {x: 0.005, y: 0.19};

/** `target` is an item's name or a field position. */
function getTouch(target, projection = PROJECTION) {
  const position = typeof target === 'string' ? getItemCenter(getItemByName(LAYOUT, target)) : target;
  return toFieldTouch(projection, toViewPoint(projection, position));
}

function createEditor(bunkerNames = [], mode = 'position') {
  const editor = new PointEditor(LAYOUT, buildEntry(bunkerNames));
  editor.setMode(mode);
  return editor;
}

function tapTargets(editor, ...targets) {
  targets.forEach(target => editor.handleTap(getTouch(target), PROJECTION));
}

function dragPlayer(editor, start, end) {
  editor.startDrag(getTouch(start), PROJECTION).onEnd(getTouch(end));
}

describe('a drag that starts on no player', () => {
  it('counts as a tap when it is short', () => {
    const editor = createEditor();
    const {x, y} = getTouch('Home').position;

    editor.startUntargetedDrag(getTouch('Home'), PROJECTION).onEnd(getTouch({x, y: y + 0.05}));

    expect(listBunkerNames(editor.entry)).toEqual(['Home']);
  });

  it('says why nothing was added when it is long', () => {
    const editor = createEditor();

    editor.startUntargetedDrag(getTouch('Home'), PROJECTION).onEnd(getTouch('Snake 1'));

    expect(editor.warning).toBe('Nothing added. Start a drag on a numbered player.');
  });
});

describe('position mode', () => {
  it('numbers five tapped players 1-5', () => {
    const editor = createEditor();

    tapTargets(editor, ...BREAKOUT);

    expect(editor.entry).toEqual(buildEntry(BREAKOUT));
  });

  describe.each(createBuiltInFieldTemplates())('on $name', ({layout}) => {
    it.each([
      ['left', 1],
      ['right', 1],
      ['left', 3],
      ['right', 3],
    ])("snaps a tap on each bunker's center to it, from end %s at zoom %i", (side, zoom) => {
      const projection = createProjection(layout, {maxWidth: FIELD_WIDTH * zoom, nearEnd: side});

      const bunkerIds = layout.bunkers.map(bunker => {
        const editor = new PointEditor(layout, buildEntry([], {side}));
        editor.handleTap(getTouch(bunker, projection), projection);
        return editor.entry.players[0].bunkerId;
      });

      expect(bunkerIds).toEqual(layout.bunkers.map(bunker => bunker.id));
    });
  });

  it('keeps the position of a tap in open field', () => {
    const editor = createEditor();

    tapTargets(editor, OPEN_FIELD);

    expect(editor.entry.players).toMatchObject([
      {bunkerId: null, x: expect.closeTo(0.005), y: expect.closeTo(0.19)},
    ]);
  });

  it('puts two players in a bunker that is tapped twice', () => {
    const editor = createEditor();

    tapTargets(editor, 'Home', 'Home');

    expect(listBunkerNames(editor.entry)).toEqual(['Home', 'Home']);
  });

  it("adds a player to a bunker within a neighbor's hit radius", () => {
    const editor = createEditor(['Snake 1']);
    const projection = createProjection(LAYOUT, {maxWidth: 200});

    editor.handleTap(getTouch('Snake 2', projection), projection);

    expect(listBunkerNames(editor.entry)).toEqual(['Snake 1', 'Snake 2']);
  });

  it('selects an earlier player', () => {
    const editor = createEditor();

    tapTargets(editor, 'Home', 'Can', 'Home');

    expect(editor.selection).toEqual({slot: 1});
  });

  it('refuses a sixth player with a warning', () => {
    const editor = createEditor();

    tapTargets(editor, ...BREAKOUT, 'Wedge');

    expect(listBunkerNames(editor.entry)).toEqual(BREAKOUT);
    expect(editor.warning).toMatch('All five players are placed');
  });

  it('moves a dragged player', () => {
    const editor = createEditor(['Home', 'Can']);

    dragPlayer(editor, 'Can', 'God');

    expect(listBunkerNames(editor.entry)).toEqual(['Home', 'God']);
  });

  it('moves the selected player of a full team to the tapped bunker', () => {
    const editor = createEditor(BREAKOUT);

    tapTargets(editor, 'Snake 1', 'Wedge');

    expect(listBunkerNames(editor.entry)[4]).toBe('Wedge');
  });
});

describe('lane mode', () => {
  it.each(['Snake gap (far)', 'Home (far)'])('adds a lane without effect by a drag to %s', name => {
    const editor = createEditor(['Home'], 'lane');

    dragPlayer(editor, 'Home', name);

    expect(editor.entry.lanes).toEqual([{slot: 1, targetId: getItemId(name), outcome: 'none'}]);
  });

  it('adds a lane by a tap on the player and one on the target', () => {
    const editor = createEditor(['Home'], 'lane');

    tapTargets(editor, 'Home', 'Tower (far)');

    expect(editor.entry.lanes).toMatchObject([{targetId: getItemId('Tower (far)')}]);
  });

  it('does not duplicate a repeated lane', () => {
    const editor = createEditor(['Home'], 'lane');

    dragPlayer(editor, 'Home', 'Tower (far)');
    dragPlayer(editor, 'Home', 'Tower (far)');

    expect(editor.entry.lanes).toHaveLength(1);
  });

  it('selects a lane by a tap on its line', () => {
    const editor = createEditor(['Home', 'God'], 'lane');
    dragPlayer(editor, 'Home', 'Home (far)');
    dragPlayer(editor, 'God', 'God (far)');

    tapTargets(editor, 'Centre 50');

    expect(editor.selection).toEqual({slot: 1, laneTargetId: getItemId('Home (far)')});
  });

  it('selects the shorter of two collinear lanes by a tap on its target', () => {
    const editor = createEditor(['Home'], 'lane');
    dragPlayer(editor, 'Home', 'Home (far)');
    dragPlayer(editor, 'Home', 'Centre 50');
    editor.setMode('lane');

    tapTargets(editor, 'Centre 50');

    expect(editor.selection).toEqual({slot: 1, laneTargetId: getItemId('Centre 50')});
  });
});

it.each([
  [['Snake 1'], true],
  [['Snake 1', 'Snake 1'], false],
])('after the taps %j, sets runAndGun to %s', (targets, expected) => {
  const editor = createEditor(['Snake 1'], 'runAndGun');

  tapTargets(editor, ...targets);

  expect(editor.entry.players[0].runAndGun).toBe(expected);
});

it('adds a secondary by a drag to another bunker', () => {
  const editor = createEditor(['God'], 'secondary');

  dragPlayer(editor, 'God', 'Snake 2');

  expect(editor.entry.players).toMatchObject([
    {bunkerId: getItemId('God'), secondaryBunkerId: getItemId('Snake 2')},
  ]);
});

describe('elimination mode', () => {
  it('marks a tapped player as out on the break, without a gap', () => {
    const editor = createEditor(['Snake 1'], 'elimination');

    tapTargets(editor, 'Snake 1');

    expect(editor.entry.players).toMatchObject([{eliminated: true, elimPhase: 'break', elimGapId: null}]);
  });

  it('marks a player with a secondary as out after the break', () => {
    const editor = createEditor(['Snake 1'], 'secondary');
    dragPlayer(editor, 'Snake 1', 'God');
    editor.setMode('elimination');

    tapTargets(editor, 'Snake 1');

    expect(editor.entry.players).toMatchObject([{elimPhase: 'after'}]);
  });

  it('marks a player as out after the break once another one is', () => {
    const editor = createEditor(['Snake 1', 'Home'], 'elimination');
    editor.setEntry(updatePlayer(editor.entry, 1, {eliminated: true, elimPhase: 'after'}));

    tapTargets(editor, 'Home');

    expect(editor.entry.players[1].elimPhase).toBe('after');
  });

  it('records the gap that is tapped next', () => {
    const editor = createEditor(['Snake 1', 'God'], 'elimination');

    tapTargets(editor, 'Snake 1', 'Snake gap');

    expect(editor.entry.players).toMatchObject([{elimGapId: getItemId('Snake gap')}, {eliminated: false}]);
  });
});

describe('drags', () => {
  it('exposes the nearest valid target during a move', () => {
    const editor = createEditor(['Home'], 'lane');

    editor.startDrag(getTouch('Home'), PROJECTION).onMove(getTouch('Snake gap (far)'));

    expect(editor.pendingDrop.target.id).toBe(getItemId('Snake gap (far)'));
  });

  it.each([
    ['lane', 'No lane added'],
    ['secondary', 'No secondary added'],
    ['elimination', 'No elimination added'],
  ])('in %s mode, explains a drag that ends on no target', (mode, expected) => {
    const editor = createEditor(['Home'], mode);

    dragPlayer(editor, 'Home', OPEN_FIELD);

    expect(editor.entry).toEqual(buildEntry(['Home']));
    expect(editor.warning).toMatch(expected);
  });

  it("adds no secondary to the player's own bunker", () => {
    const editor = createEditor(['Home'], 'secondary');

    dragPlayer(editor, 'Home', 'Home');

    expect(editor.entry).toEqual(buildEntry(['Home']));
  });

  it('does not claim a drag that starts away from every player', () => {
    expect(createEditor(['Home'], 'lane').startDrag(getTouch('God'), PROJECTION)).toBeNull();
  });
});

describe('history', () => {
  it('restores a cleared board with one undo', () => {
    const editor = createEditor(BREAKOUT);

    editor.clearEntry();
    editor.undoChange();

    expect(listBunkerNames(editor.entry)).toEqual(BREAKOUT);
  });

  it('redoes an undone side switch', () => {
    const editor = createEditor(['Home']);

    editor.switchSide();
    editor.undoChange();
    editor.redoChange();

    expect(editor.entry).toMatchObject({side: 'right', players: [{bunkerId: getItemId('Home (far)')}]});
  });

  it('adds no step for a gesture that changes nothing', () => {
    const editor = createEditor(['Home']);

    dragPlayer(editor, 'Home', 'Home');

    expect(editor.history.canUndo).toBe(false);
  });
});
