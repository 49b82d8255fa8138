import {firstValueFrom} from 'rxjs';

import {createTestDatabase} from '../../test/TestStorage';
import {buildPracticePoint} from '../../test/trainingBuilders';
import {PracticeRepository} from './PracticeRepository';

async function createRepository(points) {
  const repository = new PracticeRepository((await createTestDatabase()).database);
  for (const point of points) await repository.savePoint(point);
  return repository;
}

it('returns the points of one date unchanged', async () => {
  const point = buildPracticePoint({notes: 'Łódź "A/B" 🎯', tags: ['007', 'null']});
  const repository = await createRepository([point, buildPracticePoint({sessionDate: '2027-03-12'})]);

  expect(await firstValueFrom(repository.observePointsOfDate('2027-03-13'))).toEqual([point]);
});

it('lists the latest points up to the limit', async () => {
  const repository = await createRepository([2, 1, 3].map(createdAt => buildPracticePoint({createdAt})));

  expect(await firstValueFrom(repository.observeLatestPoints(2))).toMatchObject([
    {createdAt: 3},
    {createdAt: 2},
  ]);
});

it('counts the outcomes', async () => {
  const repository = await createRepository(
    ['won', 'won', 'lost', 'neutral'].map(outcome => buildPracticePoint({outcome})),
  );

  expect(await firstValueFrom(repository.observeOutcomeCounts())).toEqual({
    pointCount: 4,
    wonCount: 2,
    decidedCount: 3,
  });
});

it.each([90_000, null])('replaces the time limit with %s', async timeLimitMs => {
  const repository = await createRepository([]);
  await repository.saveTimeLimit(30_000);

  await repository.saveTimeLimit(timeLimitMs);

  expect(await firstValueFrom(repository.observeTimeLimit())).toBe(timeLimitMs);
});
