import {firstValueFrom} from 'rxjs';

import {createTestServices, relaunchServices, waitForWrites} from '../../../test/createTestServices';
import {buildSetup, XBALL_PRO} from '../../../test/matchBuilders';
import {getMatch} from '../../domain/match/deckState';
import {formatCountdown} from '../../domain/time/duration';

async function startMatch(elapsedMs, setup = XBALL_PRO) {
  const services = await createTestServices();
  services.matchStore.startMatch(setup);
  services.clock.advanceTime(elapsedMs);
  await waitForWrites(services);
  return services;
}

async function winMatchOnFullDisk() {
  const services = await startMatch(20_000, buildSetup('duel'));
  await services.storage.setFull(true);
  services.matchStore.sendAction({type: 'scorePoint', team: 'A'});
  await waitForWrites(services);
  await services.storage.setFull(false);
  return services;
}

function readGameClock({matchStore}) {
  return formatCountdown(getMatch(matchStore.deck).gameRemainingMs);
}

async function listRecords(services) {
  await waitForWrites(services);
  return firstValueFrom(services.matchRepository.observeMatches(10));
}

function runInBackground({appLifecycle}, advanceTime) {
  appLifecycle.setStatus('background');
  advanceTime();
  appLifecycle.setStatus('active');
}

describe('timekeeping', () => {
  it('saves one record with the exact duration when the match ends in the background', async () => {
    const services = await startMatch(20_000);

    runInBackground(services, () => services.clock.blockThread(1_980_000));

    expect(await listRecords(services)).toMatchObject([{winner: null, durationMs: 1_330_000}]);
  });

  it('plays no missed cue on return from the background', async () => {
    const services = await startMatch(20_000);

    runInBackground(services, () => services.clock.blockThread(1_980_000));
    services.clock.advanceTime(5000);

    expect(services.audioDevice.listPlayedSounds().at(-1)).toEqual({sound: 'startHorn', timeMs: 10_000});
  });

  it('counts device sleep, during which the monotonic clock is frozen', async () => {
    const services = await startMatch(20_000);

    runInBackground(services, () => services.clock.shiftWallTime(60_000));

    expect(readGameClock(services)).toBe('18:50');
  });

  it.each([3_600_000, -3_600_000])(
    'ignores a system time change of %i ms in the foreground',
    async offsetMs => {
      const services = await startMatch(20_000);

      services.clock.shiftWallTime(offsetMs);
      services.clock.advanceTime(10_000);

      expect(readGameClock(services)).toBe('19:40');
    },
  );

  it('ignores a backward system time change in the background', async () => {
    const services = await startMatch(20_000);

    runInBackground(services, () => services.clock.shiftWallTime(-3_600_000));

    expect(readGameClock(services)).toBe('19:50');
  });

  it('keeps time through two process deaths', async () => {
    const services = await relaunchServices(await relaunchServices(await startMatch(70_000), 30_000), 30_000);

    expect(readGameClock(services)).toBe('18:00');
  });

  it('restores both matches of a split deck', async () => {
    const services = await startMatch(20_000, {...XBALL_PRO, isSplitDeck: true});
    services.matchStore.sendAction({type: 'scorePoint', team: 'A'});

    const {matchStore} = await relaunchServices(services, 90_000);

    expect(matchStore.deck.matches).toMatchObject([
      {score: {A: 1}, gameRemainingMs: 1_190_000},
      {gameRemainingMs: 1_170_000},
    ]);
  });
});

describe('records', () => {
  it('saves the record of a match that ended while the process was dead', async () => {
    const services = await relaunchServices(await startMatch(20_000), 5_000_000);

    expect(await listRecords(services)).toMatchObject([{durationMs: 1_330_000}]);
  });

  it('deletes the record when Undo reopens the match', async () => {
    const services = await startMatch(20_000, buildSetup('xball', 'pro', {raceTo: 1}));
    services.matchStore.sendAction({type: 'scorePoint', team: 'A'});
    await waitForWrites(services);

    services.matchStore.undoCommand();

    expect(await listRecords(services)).toEqual([]);
  });

  it('updates the one record after Change on the summary', async () => {
    const services = await startMatch(1_400_000);

    services.matchStore.sendAction({type: 'changePoint', matchIndex: 0, team: 'A'});

    expect(await listRecords(services)).toMatchObject([{scoreA: 1, scoreB: 0, winner: 'A'}]);
  });

  it('leaves no match to resume once the record is saved', async () => {
    const {matchStore} = await relaunchServices(await startMatch(1_400_000));

    expect(matchStore.status).toBe('idle');
  });

  it('keeps the stored match in progress when its record cannot be saved', async () => {
    const {matchStore} = await relaunchServices(await winMatchOnFullDisk());

    expect(matchStore.status).toBe('running');
  });

  it('saves a refused record on retry', async () => {
    const services = await winMatchOnFullDisk();

    await services.saveStore.retryFailures();

    expect(await listRecords(services)).toMatchObject([{winner: 'A'}]);
  });

  it('saves a refused record with the first write of the next match', async () => {
    const services = await winMatchOnFullDisk();

    services.matchStore.startMatch(XBALL_PRO);

    expect(await listRecords(services)).toMatchObject([{winner: 'A'}]);
  });
});

it.each([
  [20_000, true],
  [1_400_000, false],
])('after %i ms, keep-awake is %s', async (elapsedMs, expected) => {
  const {keepAwake} = await startMatch(elapsedMs);

  expect(keepAwake.isEnabled).toBe(expected);
});
