import {FakeAudioDevice} from '../../test/FakeAudioDevice';
import {FakeClock} from '../../test/FakeClock';
import {selectCues} from '../domain/cues/cue';
import {AudioOutput} from './AudioOutput';
import {CueScheduler} from './CueScheduler';

const buildCues = (sound, timesMs) => timesMs.map(elapsedMs => ({sound, elapsedMs}));
const COUNTDOWN_CUES = [...buildCues('beep', [7000, 8000, 9000]), ...buildCues('startHorn', [10_000])];

function startScheduler({cues = COUNTDOWN_CUES, volume = 1, isUnavailable = false} = {}) {
  const clock = new FakeClock();
  const device = Object.assign(new FakeAudioDevice(clock), {isUnavailable});
  const scheduler = new CueScheduler(new AudioOutput(device.createContext, clock), clock, () => volume);
  const source = {
    cues,
    readElapsedMs: () => clock.getMonotonicTimeMs(),
    listCues: (fromMs, toMs) => selectCues(source.cues, fromMs, toMs),
    isFinished: () => source.cues.every(cue => cue.elapsedMs <= clock.getMonotonicTimeMs()),
  };
  scheduler.startPlayback(source, 0);
  const listPlayedTimes = () => device.listPlayedSounds().map(sound => sound.timeMs);
  return {clock, device, scheduler, source, listPlayedTimes};
}

it('queues only the next 15 s', () => {
  const {clock, device} = startScheduler({cues: buildCues('beep', [14_000, 17_000])});

  clock.advanceTime(100);

  expect(device.listQueuedSounds()).toEqual([{sound: 'beep', timeMs: 14_000}]);
});

it('synthesizes no sound when a command adds the cue "pointEnd"', () => {
  const {clock, device, scheduler, source} = startScheduler();
  clock.advanceTime(100);
  const {bufferCount} = device;

  source.cues = buildCues('pointEnd', [100]);
  scheduler.rebuildQueue(source, 100);

  expect(device.bufferCount).toBe(bufferCount);
});

it('plays each cue once and on time through a 10 s stall', () => {
  const {clock, listPlayedTimes} = startScheduler();

  clock.advanceTime(100);
  clock.blockThread(10_000);
  clock.advanceTime(5000);

  expect(listPlayedTimes()).toEqual([7000, 8000, 9000, 10_000]);
});

it('neither cuts off nor repeats a started cue on rebuild', () => {
  const {clock, scheduler, source, listPlayedTimes} = startScheduler();
  clock.advanceTime(7010);

  scheduler.rebuildQueue(source, 7010);
  clock.advanceTime(5000);

  expect(listPlayedTimes()).toEqual([7000, 8000, 9000, 10_000]);
});

it('plays the cue of a command given at the instant of a started cue', () => {
  const {clock, device, scheduler, source} = startScheduler();
  clock.advanceTime(7000);

  source.cues = buildCues('pointEnd', [7000]);
  scheduler.rebuildQueue(source, 7000);

  expect(device.listPlayedSounds().map(({sound}) => sound)).toEqual(['beep', 'pointEnd']);
});

it('cancels the cues that a rebuild no longer lists', () => {
  const {clock, scheduler, source, listPlayedTimes} = startScheduler();
  clock.advanceTime(7500);

  source.cues = buildCues('pointEnd', [7500]);
  scheduler.rebuildQueue(source, 7500);
  clock.advanceTime(5000);

  expect(listPlayedTimes()).toEqual([7000, 7500]);
});

it.each([
  [10_900, 1],
  [12_000, 0],
])('at %i ms, with the horn ending at 10,950 ms, has %i open contexts', (elapsedMs, expected) => {
  const {clock, device} = startScheduler();

  clock.advanceTime(elapsedMs);

  expect(device.openContextCount).toBe(expected);
});

it('plays the remaining cues on a new context once audio recovers', () => {
  const {clock, device, listPlayedTimes} = startScheduler({isUnavailable: true});
  clock.advanceTime(7500);

  device.isUnavailable = false;
  clock.advanceTime(5000);

  expect(listPlayedTimes()).toEqual([9000, 10_000]);
});

describe('flashes', () => {
  it.each([
    ['audio works', {}, 0],
    ['the volume is 0', {volume: 0}, 4],
    ['context creation throws', {isUnavailable: true}, 4],
    ['the cues are muted clicks', {volume: 0, cues: buildCues('click', [1000, 2000])}, 0],
    [
      'five muted cues fall within a second',
      {volume: 0, cues: buildCues('beep', [1000, 1200, 1400, 1600, 1800])},
      3,
    ],
  ])('when %s', (_condition, options, expected) => {
    const {clock, scheduler} = startScheduler(options);

    clock.advanceTime(11_000);

    expect(scheduler.flashCount).toBe(expected);
  });

  it('at 3, 2, 1 and 0 when the context is "running" with a frozen clock', () => {
    const {clock, device, scheduler} = startScheduler();
    clock.advanceTime(5040);
    device.freezeClock();

    const flashCounts = Array.from({length: 5}, () => {
      clock.advanceTime(1000);
      return scheduler.flashCount;
    });

    expect(flashCounts).toEqual([0, 1, 2, 3, 4]);
  });
});
