import {createProjection, toFieldTouch, toViewPoint, transformProjection} from './projection';

const SIZE = {length: 50, width: 40};
const ORIENTATIONS = [false, true].flatMap(isHorizontal =>
  ['left', 'right'].map(nearEnd => ({nearEnd, isHorizontal})),
);

it.each([
  ['left', 0],
  ['right', 1],
])('puts the %s end at the bottom', (nearEnd, x) => {
  const projection = createProjection(SIZE, {maxWidth: 400, nearEnd});

  expect(toViewPoint(projection, {x, y: 0.5})).toEqual({x: 200, y: 500});
});

it.each(ORIENTATIONS)('does not reflect the field with %o', orientation => {
  const [a, b, c, d] = createProjection(SIZE, {maxWidth: 400, ...orientation}).matrix;

  expect(a * d - b * c).toBeGreaterThan(0);
});

it.each(ORIENTATIONS)('inverts a zoomed projection with %o', orientation => {
  const base = createProjection(SIZE, {maxWidth: 400, ...orientation});
  const projection = transformProjection(base, {zoom: 2.5, x: -130, y: -70}, base.viewSize);

  const {position} = toFieldTouch(projection, toViewPoint(projection, {x: 0.2, y: 0.9}));

  expect(position).toEqual({x: expect.closeTo(0.2, 9), y: expect.closeTo(0.9, 9)});
});

it('fits the field within maxHeight', () => {
  expect(createProjection(SIZE, {maxWidth: 400, maxHeight: 250}).viewSize).toEqual({width: 200, height: 250});
});

it.each(['left', 'right'])(
  'crops at the center line from the %s end when visibleFraction is 0.5',
  nearEnd => {
    const projection = createProjection(SIZE, {maxWidth: 400, nearEnd, visibleFraction: 0.5});

    expect(toViewPoint(projection, {x: 0.5, y: 0.5})).toEqual({x: 200, y: 0});
  },
);

it('maps a point outside the field to its boundary', () => {
  expect(toFieldTouch(createProjection(SIZE, {maxWidth: 400}), {x: 900, y: -50}).position).toEqual({
    x: 1,
    y: 1,
  });
});
