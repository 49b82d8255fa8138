import {firstValueFrom} from 'rxjs';

import {buildPoints, computeState, XBALL_PRO} from '../../test/matchBuilders';
import {createTestDatabase} from '../../test/TestStorage';
import {MatchRepository} from './MatchRepository';

function buildRecord(startedAt) {
  return {
    ...computeState(XBALL_PRO, buildPoints('AB'), 2_000_000).summary,
    id: `match-${startedAt}`,
    startedAt,
    updatedAt: startedAt,
  };
}

async function createRepository(records) {
  const repository = new MatchRepository((await createTestDatabase()).database);
  for (const record of records) await repository.saveMatch(record);
  return repository;
}

it('returns a saved match unchanged', async () => {
  const repository = await createRepository([buildRecord(1)]);

  expect(await firstValueFrom(repository.observeMatch('match-1'))).toEqual(buildRecord(1));
});

it('lists the latest matches up to the limit', async () => {
  const repository = await createRepository([buildRecord(2), buildRecord(1), buildRecord(3)]);

  expect(await firstValueFrom(repository.observeMatches(2))).toMatchObject([
    {id: 'match-3'},
    {id: 'match-2'},
  ]);
});

it('returns null for a deleted match', async () => {
  const repository = await createRepository([buildRecord(1)]);

  await repository.deleteMatch('match-1');

  expect(await firstValueFrom(repository.observeMatch('match-1'))).toBeNull();
});
