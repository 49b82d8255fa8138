import fc from 'fast-check';

import {buildEventData, formatRows, LAYOUT} from '../../../test/analyticsBuilders';
import {formatItemName} from '../field/mirroring';
import {createPointMirror} from '../scouting/mirrorPoint';
import {computeAnalytics} from './computeAnalytics';
import {listFindings} from './findings';
import {resolveEvent} from './resolveEvent';

const RUN_OPTIONS = {seed: 20_270_313, numRuns: 60};
const MAX_POINT_COUNT = 20;

const createNameArbitrary = items =>
  fc.constantFrom(...items.map(item => formatItemName(LAYOUT, item, 'left')));
const createOptional = arbitrary => fc.option(arbitrary, {nil: undefined});

// Favoring two bunkers produces ties and repeated breakouts.
const bunkerArbitrary = fc.oneof(fc.constantFrom('Home', 'Snake 50'), createNameArbitrary(LAYOUT.bunkers));
const gapArbitrary = createNameArbitrary(LAYOUT.gaps);
const coordinateArbitrary = fc.integer({min: 0, max: 60}).map(value => value / 60);
const playerArbitrary = fc.record({
  bunker: createOptional(bunkerArbitrary),
  secondary: createOptional(bunkerArbitrary),
  out: createOptional(fc.constantFrom('break', 'after')),
  gap: createOptional(gapArbitrary),
  runAndGun: fc.boolean(),
  x: coordinateArbitrary,
  y: coordinateArbitrary,
});
const laneArbitrary = fc.tuple(fc.oneof(bunkerArbitrary, gapArbitrary), fc.constantFrom('kill', 'none'));
const pointArbitrary = fc.record({
  gameId: fc.constantFrom('prelim', 'final'),
  side: fc.constantFrom('left', 'right'),
  result: fc.constantFrom('won', 'lost', 'noPoint'),
  players: fc.oneof(fc.constant(['Home', 'God']), fc.array(playerArbitrary, {maxLength: 5})),
  lanes: fc.array(laneArbitrary, {maxLength: 3}),
});
const eventArbitrary = fc
  .array(pointArbitrary, {maxLength: MAX_POINT_COUNT, size: 'max'})
  .map(points => buildEventData(points));
const shuffledEventArbitrary = eventArbitrary.chain(data =>
  fc.tuple(fc.constant(data), fc.shuffledSubarray(data.points, {minLength: data.points.length})),
);

/** Returns the ranked rows of every card, except the cards in `excludedNames`. */
function listFigures(data, excludedNames = []) {
  return Object.entries(computeAnalytics(resolveEvent(data), {}))
    .filter(([name]) => name !== 'points' && !excludedNames.includes(name))
    .map(([name, value]) => [
      name,
      formatRows([value].flat().flatMap(row => [row, row.winRate ?? []].flat())),
    ]);
}

function listEventFindings(data) {
  return listFindings(computeAnalytics(resolveEvent(data), {}));
}

function mirrorPoints(data, isMirroredByIndex) {
  const mirrorPoint = createPointMirror(LAYOUT);
  return {
    ...data,
    points: data.points.map((point, index) => (isMirroredByIndex[index] ? mirrorPoint(point) : point)),
  };
}

it('computes the same figures from points that are loaded in any order', () => {
  fc.assert(
    fc.property(shuffledEventArbitrary, ([data, points]) => {
      expect(listFigures({...data, points})).toEqual(listFigures(data));
    }),
    RUN_OPTIONS,
  );
});

it('changes only the repeat rates when points are played in another order', () => {
  const excludedNames = ['repeatAfterWin', 'repeatAfterLoss'];
  fc.assert(
    fc.property(shuffledEventArbitrary, ([data, shuffledPoints]) => {
      const points = shuffledPoints.map((point, index) => ({...point, number: index + 1}));

      expect(listFigures({...data, points}, excludedNames)).toEqual(listFigures(data, excludedNames));
    }),
    RUN_OPTIONS,
  );
});

describe('scouting any of the points from the other end', () => {
  const flagsArbitrary = fc.array(fc.boolean(), {minLength: MAX_POINT_COUNT, maxLength: MAX_POINT_COUNT});

  it('changes only the figures per end', () => {
    const excludedNames = ['winRateBySide', 'runAndGunBySide'];
    fc.assert(
      fc.property(eventArbitrary, flagsArbitrary, (data, flags) => {
        expect(listFigures(mirrorPoints(data, flags), excludedNames)).toEqual(
          listFigures(data, excludedNames),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('changes no finding', () => {
    fc.assert(
      fc.property(eventArbitrary, flagsArbitrary, (data, flags) => {
        expect(listEventFindings(mirrorPoints(data, flags))).toEqual(listEventFindings(data));
      }),
      RUN_OPTIONS,
    );
  });
});
