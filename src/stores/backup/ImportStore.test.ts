import {when} from 'mobx';
import {firstValueFrom} from 'rxjs';

import {buildEventData, buildFileText, buildPickedFile} from '../../../test/backupBuilders';
import {createTestServices, waitForWrites} from '../../../test/createTestServices';
import {createBackupData} from '../../domain/backup/backupData';
import {DEFAULT_SETTINGS} from '../../domain/settings/settings';

const EVENT_TEXT = buildFileText(buildEventData());

async function checkFile(file) {
  const services = await createTestServices({filePicker: {pickFile: async () => file}});
  await services.importStore.pickFile();
  await when(() => services.importStore.state.status !== 'checking');
  return services;
}

it('stays idle when the picker is canceled', async () => {
  const {importStore} = await checkFile(null);

  expect(importStore.state.status).toBe('idle');
});

it('refuses a file over 50 MB without reading it', async () => {
  const {importStore} = await checkFile({
    sizeBytes: 50_000_001,
    readText: () => Promise.reject(new Error('Unexpected read')),
  });

  expect(importStore.state.error.code).toBe('tooLarge');
});

it('refuses a file whose text cannot be decoded', async () => {
  const {importStore} = await checkFile({
    sizeBytes: 1,
    readText: () => Promise.reject(new Error('Not UTF-8')),
  });

  expect(importStore.state.error.code).toBe('unreadable');
});

it.each([
  ['a newer version', EVENT_TEXT.replace('"version":1', '"version":2')],
  ['a truncated end', EVENT_TEXT.slice(0, -1)],
  ['another format name', EVENT_TEXT.replace('paintball-tournament-timer', 'workouts')],
])('stores nothing from a file with %s', async (_fault, text) => {
  const {importStore, eventRepository} = await checkFile(buildPickedFile(text));

  await importStore.saveImport();

  expect(await firstValueFrom(eventRepository.observeEvents())).toEqual([]);
});

it('reports a picker failure as an unreadable file', async () => {
  const {importStore} = await createTestServices({
    filePicker: {pickFile: () => Promise.reject(new Error('No provider'))},
  });

  await importStore.pickFile();

  expect(importStore.state.error.code).toBe('unreadable');
});

it('ignores the result of a file that was closed during its check', async () => {
  const services = await createTestServices({
    filePicker: {pickFile: async () => buildPickedFile(EVENT_TEXT)},
  });
  const previewRequest = new Promise(resolve => {
    jest.spyOn(services.backupRepository, 'previewImport').mockImplementation(async () => resolve());
  });
  await services.importStore.pickFile();

  services.importStore.closeFile();
  await previewRequest;
  await waitForWrites(services);

  expect(services.importStore.state.status).toBe('idle');
});

it('applies imported settings without a relaunch', async () => {
  const data = createBackupData({settings: [{...DEFAULT_SETTINGS, updatedAt: 1, themeId: 17}]});
  const {importStore, settingsStore} = await checkFile(buildPickedFile(buildFileText(data)));

  await importStore.saveImport();

  expect(settingsStore.settings.themeId).toBe(17);
});
