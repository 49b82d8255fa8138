import {selectCues} from './cue';

it.each([
  [['click', 'beep'], 'beep'],
  [['beep', 'warning', 'click'], 'warning'],
  [['warning', 'pointEnd'], 'pointEnd'],
])('of %j at one instant keeps only "%s"', (sounds, expected) => {
  const cues = sounds.map(sound => ({sound, elapsedMs: 1000}));

  expect(selectCues(cues, 0, 2000)).toEqual([{sound: expected, elapsedMs: 1000}]);
});
