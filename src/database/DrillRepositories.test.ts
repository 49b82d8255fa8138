import {firstValueFrom} from 'rxjs';

import {createTestDatabase} from '../../test/TestStorage';
import {buildDrillPreset, buildDrillSession} from '../../test/trainingBuilders';
import {DrillPresetRepository} from './DrillPresetRepository';
import {DrillSessionRepository} from './DrillSessionRepository';

async function createRepositories() {
  const {database} = await createTestDatabase();
  return {
    presetRepository: new DrillPresetRepository(database),
    sessionRepository: new DrillSessionRepository(database),
  };
}

it('lists a saved preset unchanged, before the built-in ones', async () => {
  const {presetRepository} = await createRepositories();
  const preset = buildDrillPreset({name: 'Zigzag'});

  await presetRepository.savePresets([preset]);

  expect((await firstValueFrom(presetRepository.observePresets()))[0]).toEqual(preset);
});

it('keeps the sessions of a deleted preset', async () => {
  const {presetRepository, sessionRepository} = await createRepositories();
  const session = buildDrillSession({presetId: 'built-in-reloads'});
  await sessionRepository.saveSession(session);

  await presetRepository.deletePreset('built-in-reloads');

  expect(await firstValueFrom(sessionRepository.observeAllSessions())).toEqual([session]);
});

it('counts the sessions at or after a wall time', async () => {
  const {sessionRepository} = await createRepositories();
  for (const createdAt of [1, 2, 3]) await sessionRepository.saveSession(buildDrillSession({createdAt}));

  expect(await firstValueFrom(sessionRepository.observeSessionCountSince(2))).toBe(2);
});
