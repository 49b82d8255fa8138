import {createTestServices} from '../../test/createTestServices';
import {START_WALL_TIME_MS} from '../../test/FakeClock';

it('increases updatedAt when the clock was set back', async () => {
  const {settingsStore, clock} = await createTestServices();
  await settingsStore.updateSettings({themeId: 17});
  clock.shiftWallTime(-3_600_000);

  await settingsStore.updateSettings({themeId: 18});

  expect(settingsStore.settings.updatedAt).toBe(START_WALL_TIME_MS + 1);
});
