import {buildEntry, getItemId, LAYOUT} from '../../../test/scoutingBuilders';
import {addPlayer, updatePlayer} from './entryEdits';
import {createPointMirror} from './mirrorPoint';

const mirrorPoint = createPointMirror(LAYOUT);

it('moves the side and every referenced item to the other half', () => {
  const entry = buildEntry(['God'], {lanes: [{slot: 1, targetId: getItemId('Home (far)'), outcome: 'kill'}]});
  const changes = {secondaryBunkerId: getItemId('Snake 1'), elimGapId: getItemId('Snake gap')};

  expect(mirrorPoint(updatePlayer(entry, 1, changes))).toMatchObject({
    side: 'right',
    players: [
      {
        bunkerId: getItemId('God (far)'),
        secondaryBunkerId: getItemId('Snake 1 (far)'),
        elimGapId: getItemId('Snake gap (far)'),
      },
    ],
    lanes: [{targetId: getItemId('Home'), outcome: 'kill'}],
  });
});

it('reflects an open-field position along the length only', () => {
  const entry = addPlayer(buildEntry(), 1, {bunkerId: null, x: 0.25, y: 0.1});

  expect(mirrorPoint(entry).players).toMatchObject([{bunkerId: null, x: 0.75, y: 0.1}]);
});

it('leaves a player in a bunker without a mirror unchanged', () => {
  const layout = {...LAYOUT, bunkers: LAYOUT.bunkers.filter(bunker => bunker.mirrorOf === null)};
  const entry = buildEntry(['Home', 'Centre 50']);

  expect(createPointMirror(layout)(entry).players).toEqual(entry.players);
});
