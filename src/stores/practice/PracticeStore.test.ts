import {firstValueFrom} from 'rxjs';

import {createTestServices, relaunchServices, waitForWrites} from '../../../test/createTestServices';
import {StorageFullError} from '../../database/StorageFullError';

const ENTRY = {outcome: 'won', notes: 'Up the middle', breakoutTags: ['D1', '', '', '', '']};

async function startRep(elapsedMs, timeLimitMs = null) {
  const services = await createTestServices();
  services.practiceStore.startRep(timeLimitMs);
  services.clock.advanceTime(elapsedMs);
  return services;
}

async function stopRepAt45Seconds() {
  const services = await startRep(55_000);
  services.practiceStore.stopRep();
  await waitForWrites(services);
  return services;
}

function pauseRep({practiceStore, clock}, durationMs) {
  practiceStore.togglePause();
  clock.advanceTime(durationMs);
  practiceStore.togglePause();
}

describe('clock', () => {
  it.each([
    [9960, {phase: 'countdown', timeToHornMs: 40}],
    [10_000, {phase: 'live', durationMs: 0}],
    [55_000, {phase: 'live', durationMs: 45_000}],
  ])('at %i ms has the state %j', async (elapsedMs, expected) => {
    expect((await startRep(elapsedMs)).practiceStore.state).toMatchObject(expected);
  });

  it('excludes a pause from the duration', async () => {
    const services = await startRep(30_000);

    pauseRep(services, 60_000);
    services.clock.advanceTime(5000);

    expect(services.practiceStore.state.durationMs).toBe(25_000);
  });

  it('ends exactly at the time limit when Stop arrives after a stall', async () => {
    const {practiceStore, clock} = await startRep(20_000, 30_000);

    clock.blockThread(100_000);
    practiceStore.stopRep();

    expect(practiceStore.state).toMatchObject({phase: 'ended', durationMs: 30_000});
  });

  it('releases keep-awake at the time limit', async () => {
    expect((await startRep(40_000, 30_000)).keepAwake.isEnabled).toBe(false);
  });
});

describe('cues', () => {
  it('plays the countdown, a warning 60 s before the time limit, and the horn at it', async () => {
    const {audioDevice} = await startRep(110_000, 90_000);

    expect(audioDevice.listPlayedSounds()).toEqual([
      {sound: 'beep', timeMs: 7000},
      {sound: 'beep', timeMs: 8000},
      {sound: 'beep', timeMs: 9000},
      {sound: 'startHorn', timeMs: 10_000},
      {sound: 'warning', timeMs: 40_000},
      {sound: 'matchEnd', timeMs: 100_000},
    ]);
  });

  it('does not repeat a beep at which the countdown was paused', async () => {
    const services = await startRep(8000);

    pauseRep(services, 5000);
    services.clock.advanceTime(3000);

    expect(services.audioDevice.listPlayedSounds().map(({timeMs}) => timeMs)).toEqual([
      7000, 8000, 14_000, 15_000,
    ]);
  });

  it('replaces the horn of the time limit with the sound of Stop', async () => {
    const {practiceStore, clock, audioDevice} = await startRep(35_000, 30_000);

    practiceStore.stopRep();
    clock.advanceTime(10_000);

    expect(audioDevice.listPlayedSounds().at(-1)).toEqual({sound: 'pointEnd', timeMs: 35_000});
  });
});

describe('storage', () => {
  it('logs the rep with its duration', async () => {
    const {practiceStore, practiceRepository} = await stopRepAt45Seconds();

    await practiceStore.logRep(ENTRY);

    expect(await firstValueFrom(practiceRepository.observeAllPoints())).toMatchObject([
      {...ENTRY, durationMs: 45_000},
    ]);
  });

  it('keeps the rep when logging fails', async () => {
    const {practiceStore, storage} = await stopRepAt45Seconds();
    await storage.setFull(true);

    await expect(practiceStore.logRep(ENTRY)).rejects.toThrow(StorageFullError);

    expect(practiceStore.phase).toBe('ended');
  });

  it('continues a running rep after process death', async () => {
    const {practiceStore} = await relaunchServices(await startRep(30_000), 15_000);

    expect(practiceStore.state).toMatchObject({phase: 'live', durationMs: 35_000});
  });

  it('restores an unlogged rep after process death', async () => {
    const {practiceStore} = await relaunchServices(await stopRepAt45Seconds(), 600_000);

    expect(practiceStore.state).toMatchObject({phase: 'ended', durationMs: 45_000});
  });

  it('does not restore a logged rep', async () => {
    const services = await stopRepAt45Seconds();

    await services.practiceStore.logRep(ENTRY);

    expect((await relaunchServices(services)).practiceStore.phase).toBe('idle');
  });
});
