import {
  buildBunker,
  buildGap,
  buildLayout,
  buildZone,
  createTouch,
  toPosition,
} from '../../../test/fieldBuilders';
import {createBuiltInFieldTemplates} from './builtInFieldTemplates';
import {findNearestBunker, findNearestTarget, listZonesAt} from './hitTesting';
import {getItemCenter} from './itemGeometry';
import {createProjection, toFieldTouch, toViewPoint, transformProjection} from './projection';

/** 360 pt less the screen margins. */
const FIELD_WIDTH_PT = 328;

describe.each(createBuiltInFieldTemplates())('$name at 360 pt', ({layout}) => {
  const targets = [...layout.bunkers, ...layout.gaps];

  it.each([
    ['left', 1],
    ['right', 1],
    ['left', 4],
    ['right', 4],
  ])('hits each bunker and gap at its center from the %s end at zoom %d', (nearEnd, zoom) => {
    const base = createProjection(layout, {maxWidth: FIELD_WIDTH_PT, nearEnd});
    const projection = transformProjection(
      base,
      {zoom, x: 50 * (1 - zoom), y: 80 * (1 - zoom)},
      base.viewSize,
    );

    const hits = targets.map(target => {
      const {x, y} = toViewPoint(projection, getItemCenter(target));
      return findNearestTarget(layout, toFieldTouch(projection, {x: Math.round(x), y: Math.round(y)}));
    });

    expect(hits).toEqual(targets);
  });
});

it('prefers the end of a snake beam to a can whose center is nearer', () => {
  const layout = buildLayout(
    buildBunker('Snake', 40, 100, {shape: 'snakeBeam'}),
    buildBunker('Can', 48.5, 100),
  );

  expect(findNearestBunker(layout, createTouch(45, 100)).name).toBe('Snake');
});

it('returns a bunker within the hit radius of the touch', () => {
  expect(findNearestBunker(buildLayout(buildBunker('Can', 40, 60)), createTouch(40, 69)).name).toBe('Can');
});

it('returns null beyond the hit radius', () => {
  expect(findNearestBunker(buildLayout(buildBunker('Can', 40, 60)), createTouch(40, 70))).toBeNull();
});

it('returns a gap that is nearer than any bunker', () => {
  const layout = buildLayout(buildBunker('Can', 40, 60), buildGap('Gap', [40, 63], [40, 70]));

  expect(findNearestTarget(layout, createTouch(41, 65)).name).toBe('Gap');
});

it('lists nested zones smallest first', () => {
  const layout = buildLayout(buildZone('Outer', [0, 0], [70, 60]), buildZone('Inner', [10, 10], [30, 30]));

  expect(listZonesAt(layout, toPosition(20, 20)).map(zone => zone.name)).toEqual(['Inner', 'Outer']);
});

it('counts a position on the sideline as inside the zone that ends there', () => {
  const layout = buildLayout(buildZone('Snake side', [0, 80], [150, 120]));

  expect(listZonesAt(layout, toPosition(20, 120))).toHaveLength(1);
});
