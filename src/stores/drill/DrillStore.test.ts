import {firstValueFrom} from 'rxjs';

import {createTestServices, relaunchServices} from '../../../test/createTestServices';
import {buildDrillPreset} from '../../../test/trainingBuilders';

async function startDrill(elapsedMs, config = {}) {
  const services = await createTestServices();
  services.drillStore.startDrill(buildDrillPreset(config));
  services.clock.advanceTime(elapsedMs);
  return services;
}

describe('clock', () => {
  it.each([
    [0, {phase: 'prep', roundNumber: 1, phaseRemainingMs: 10_000}],
    [10_000, {phase: 'work', roundNumber: 1, phaseRemainingMs: 20_000}],
    [30_000, {phase: 'rest', roundNumber: 1, completedRounds: 1}],
    [40_000, {phase: 'work', roundNumber: 2, nextInterval: null}],
    [60_000, {phase: 'done', completedRounds: 2, activeMs: 60_000}],
  ])('at %i ms has the state %j', async (elapsedMs, expected) => {
    expect((await startDrill(elapsedMs)).drillStore.state).toMatchObject(expected);
  });

  it.each([
    [10_000, 0],
    [11_520, 3],
    [30_000, null],
  ])('at %i ms and 120 BPM has beatIndex %s', async (elapsedMs, expected) => {
    expect((await startDrill(elapsedMs, {bpm: 120})).drillStore.state.beatIndex).toBe(expected);
  });

  it('excludes a pause from the active time', async () => {
    const {drillStore, clock} = await startDrill(15_000);

    drillStore.togglePause();
    clock.advanceTime(100_000);
    drillStore.togglePause();
    clock.advanceTime(5000);

    expect(drillStore.state.activeMs).toBe(20_000);
  });

  it.each([
    ['prep', 4000, {completedRounds: 2, activeMs: 54_000}],
    ['work', 15_000, {completedRounds: 1, activeMs: 45_000}],
    ['rest', 32_000, {completedRounds: 2, activeMs: 52_000}],
    ['the last work phase', 50_000, {completedRounds: 1, activeMs: 50_000}],
  ])('after skipping %s at %i ms ends with %j', async (_phase, elapsedMs, expected) => {
    const {drillStore, clock} = await startDrill(elapsedMs);

    drillStore.skipPhase();
    clock.advanceTime(60_000);

    expect(drillStore.state).toMatchObject(expected);
  });
});

describe('cues', () => {
  it('plays the cue of the next phase at a skip that falls on a click', async () => {
    const {drillStore, clock, audioDevice} = await startDrill(15_000, {bpm: 60});

    drillStore.skipPhase();
    clock.advanceTime(2000);

    expect(audioDevice.listPlayedSounds().at(-1)).toEqual({sound: 'rest', timeMs: 15_000});
  });

  it('delays the cue of a phase that is skipped to during a pause until the resume', async () => {
    const {drillStore, clock, audioDevice} = await startDrill(15_000);

    drillStore.togglePause();
    drillStore.skipPhase();
    clock.advanceTime(5000);
    drillStore.togglePause();
    clock.advanceTime(1000);

    expect(audioDevice.listPlayedSounds().slice(-2)).toEqual([
      {sound: 'startHorn', timeMs: 10_000},
      {sound: 'rest', timeMs: 20_000},
    ]);
  });

  it('plays "drillEnd" when the last phase is skipped during a pause', async () => {
    const {drillStore, clock, audioDevice} = await startDrill(45_000);

    drillStore.togglePause();
    drillStore.skipPhase();
    clock.advanceTime(1000);

    expect(audioDevice.listPlayedSounds().at(-1)).toEqual({sound: 'drillEnd', timeMs: 45_000});
  });

  it('queues only the lookahead window of the longest drill', async () => {
    const {audioDevice} = await startDrill(20_040, {workS: 600, restS: 600, rounds: 50, bpm: 240});

    expect(audioDevice.listQueuedSounds()).toHaveLength(60);
  });

  it.each([250, 2000, 10_000])('keeps clicks 250 ms apart through a stall of %i ms', async stallMs => {
    const {clock, audioDevice} = await startDrill(12_000, {workS: 60, bpm: 240});

    clock.blockThread(stallMs);
    clock.advanceTime(28_000 - stallMs);

    expect(
      audioDevice
        .listPlayedSounds()
        .filter(({sound}) => sound === 'click')
        .map(({timeMs}) => timeMs),
    ).toEqual(Array.from({length: 120}, (_, index) => 10_250 + index * 250));
  });
});

describe('storage', () => {
  it('saves a drill that was ended early with its completed rounds', async () => {
    const {drillStore, drillSessionRepository} = await startDrill(45_000);

    drillStore.endDrill();
    await drillStore.saveSession(4, ' Slow left hand ');

    expect(await firstValueFrom(drillSessionRepository.observeAllSessions())).toMatchObject([
      {presetName: 'Corners', completedRounds: 1, totalMs: 45_000, rating: 4, note: 'Slow left hand'},
    ]);
  });

  it('continues a running drill after process death', async () => {
    const {drillStore} = await relaunchServices(await startDrill(15_000), 20_000);

    expect(drillStore.state).toMatchObject({phase: 'rest', phaseRemainingMs: 5000});
  });

  it('restores a drill that finished without a process', async () => {
    const {drillStore} = await relaunchServices(await startDrill(15_000), 600_000);

    expect(drillStore.state).toMatchObject({phase: 'done', completedRounds: 2, activeMs: 60_000});
  });

  it('does not restore a saved drill', async () => {
    const services = await startDrill(60_000);

    await services.drillStore.saveSession(5, '');

    expect((await relaunchServices(services)).drillStore.status).toBe('idle');
  });
});
