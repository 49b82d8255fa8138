import {clampTransform, panTransform, zoomTransform} from './viewTransform';

const BOUNDS = {frameSize: {width: 400, height: 400}, contentSize: {width: 320, height: 400}};
const UNZOOMED = {zoom: 1, x: 0, y: 0};

it('centers a field that is narrower than the frame', () => {
  expect(clampTransform(UNZOOMED, BOUNDS)).toEqual({zoom: 1, x: 40, y: 0});
});

it('keeps the focus in place while zooming', () => {
  expect(zoomTransform(UNZOOMED, 2, {x: 200, y: 100}, BOUNDS)).toEqual({zoom: 2, x: -120, y: -100});
});

it.each([
  [100, 4],
  [0.1, 1],
])('limits a zoom factor of %d to a zoom of %d', (factor, expected) => {
  expect(zoomTransform(UNZOOMED, factor, {x: 0, y: 0}, BOUNDS).zoom).toBe(expected);
});

it('stops a pan at the edges of the field', () => {
  expect(panTransform({zoom: 2, x: -100, y: -100}, {x: 999, y: -999}, BOUNDS)).toEqual({
    zoom: 2,
    x: 0,
    y: -400,
  });
});
