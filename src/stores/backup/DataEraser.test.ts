import {firstValueFrom} from 'rxjs';

import {createTestServices, relaunchServices, waitForWrites} from '../../../test/createTestServices';
import {XBALL_PRO} from '../../../test/matchBuilders';
import {StorageFullError} from '../../database/StorageFullError';
import {DEFAULT_SETTINGS} from '../../domain/settings/settings';

async function startMatch() {
  const services = await createTestServices();
  services.matchStore.startMatch(XBALL_PRO);
  await waitForWrites(services);
  return services;
}

it('stops a running timer', async () => {
  const {dataEraser, timerCoordinator} = await startMatch();

  await dataEraser.deleteAllData();

  expect(timerCoordinator.runningTimer).toBeNull();
});

it('leaves no match to resume after a relaunch', async () => {
  const services = await startMatch();

  await services.dataEraser.deleteAllData();

  expect((await relaunchServices(services)).matchStore.status).toBe('idle');
});

it('restores the default settings', async () => {
  const {dataEraser, settingsStore} = await createTestServices();
  await settingsStore.updateSettings({themeId: 17});

  await dataEraser.deleteAllData();

  expect(settingsStore.settings).toEqual(DEFAULT_SETTINGS);
});

it('unmutes the cues', async () => {
  const {dataEraser, settingsStore} = await createTestServices();
  settingsStore.toggleMute();

  await dataEraser.deleteAllData();

  expect(settingsStore.isMuted).toBe(false);
});

it('clears the export cache', async () => {
  const {dataEraser, fileSharer} = await createTestServices();
  fileSharer.clearCache.mockClear();

  await dataEraser.deleteAllData();

  expect(fileSharer.clearCache).toHaveBeenCalledTimes(1);
});

it('removes a pending undo', async () => {
  const {dataEraser, noticeStore} = await createTestServices();
  noticeStore.showNotice('Point deleted', jest.fn());

  await dataEraser.deleteAllData();

  expect(noticeStore.notices).toEqual([]);
});

it('does not save a match that a full disk had refused', async () => {
  const services = await startMatch();
  services.clock.advanceTime(20_000);
  await services.storage.setFull(true);
  services.matchStore.sendAction({type: 'endMatch', matchIndex: 0});
  await waitForWrites(services);
  await services.storage.setFull(false);

  await services.dataEraser.deleteAllData();
  await services.saveStore.retryFailures();
  await waitForWrites(services);

  expect(await firstValueFrom(services.matchRepository.observeMatches(1))).toEqual([]);
});

it('keeps the running timer when the batch fails', async () => {
  const {dataEraser, matchStore, storage} = await startMatch();
  await storage.setFull(true);

  await expect(dataEraser.deleteAllData()).rejects.toThrow(StorageFullError);

  expect(matchStore.status).toBe('running');
});
