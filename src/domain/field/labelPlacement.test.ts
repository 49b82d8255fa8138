import {computeLabelPositions} from './labelPlacement';

it('uses shortText when text has no free position', () => {
  const request = {
    id: 'can',
    text: 'Can (far)',
    shortText: 'Can',
    anchor: {x: 10, y: 40, width: 10, height: 10},
    isPriority: true,
  };
  const options = {
    viewSize: {width: 200, height: 100},
    fontSize: 12,
    obstacles: [{x: 32, y: 0, width: 168, height: 100}],
    softObstacles: [],
  };

  expect(computeLabelPositions([request], options)).toMatchObject([{text: 'Can'}]);
});
