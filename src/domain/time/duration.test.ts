import {formatCountdown, formatDuration} from './duration';

it.each([
  [0, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [5_400_000, '90:00'],
])('formatCountdown rounds %i ms up to %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  [999, '0:00'],
  [45_999, '0:45'],
  [3_605_000, '1:00:05'],
  [59_410_000, '16:30:10'],
])('formatDuration rounds %i ms down to %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
