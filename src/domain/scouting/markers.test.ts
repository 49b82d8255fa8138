import {buildEntry, getItemId, LAYOUT} from '../../../test/scoutingBuilders';
import {getDistance} from '../field/geometry';
import {createProjection} from '../field/projection';
import {createPlayer} from './entryEdits';
import {computeMarkers} from './markers';

const PROJECTION = createProjection(LAYOUT, {maxWidth: 360});

it.each([2, 3, 4, 5])('does not overlap the markers of %i players in one bunker', playerCount => {
  const markers = computeMarkers(LAYOUT, PROJECTION, buildEntry(Array(playerCount).fill('Home')).players);

  const distances = markers.slice(1).map(marker => getDistance(marker.center, markers[0].center));

  expect(Math.min(...distances)).toBeCloseTo(2 * markers[0].radius);
});

it('keeps a marker in the corner inside the field', () => {
  const [{center, radius}] = computeMarkers(LAYOUT, PROJECTION, [
    createPlayer(1, {bunkerId: null, x: 1, y: 0}),
  ]);

  expect(center).toEqual({x: expect.closeTo(radius), y: expect.closeTo(radius)});
});

it('draws a player at the corrected position of the bunker', () => {
  const bunkers = LAYOUT.bunkers.map(bunker =>
    bunker.id === getItemId('Home') ? {...bunker, x: 0.2, y: 0.25} : bunker,
  );

  const [{center}] = computeMarkers({...LAYOUT, bunkers}, PROJECTION, buildEntry(['Home']).players);

  expect(center).toEqual({x: expect.closeTo(90), y: expect.closeTo(360)});
});
