import {
  buildAnswers,
  buildEventData,
  buildGame,
  buildPoint,
  listConflicts,
  mergeData,
} from '../../../test/backupBuilders';
import {createBackupData} from './backupData';

const STORED = buildEventData({points: [buildPoint('stored')]});
const SEPARATE_GAME_ANSWERS = buildAnswers({}, {separateGameIds: new Set(['other-game'])});

function buildIncomingData(gameOverrides, number) {
  return buildEventData({
    games: [buildGame({id: 'other-game', ...gameOverrides})],
    points: [buildPoint('incoming', {gameId: 'other-game', number})],
  });
}

it('merges games of the same team and label', () => {
  expect(mergeData(STORED, buildIncomingData({label: 'prelim 1 '}, 2))).toMatchObject({
    games: [{id: 'game'}],
    points: [{gameId: 'game'}, {gameId: 'game'}],
  });
});

it('keeps two games of one file apart although their labels are equal', () => {
  const incoming = buildEventData({games: [buildGame(), buildGame({id: 'rematch'})]});

  expect(mergeData(createBackupData(), incoming).games).toHaveLength(2);
});

it('applies a later rename of a merged game', () => {
  const stored = mergeData(STORED, buildIncomingData({}, 2));

  expect(mergeData(stored, buildIncomingData({label: 'Final', updatedAt: 2}, 2)).games).toMatchObject([
    {id: 'game', label: 'Final'},
  ]);
});

it('recognizes a renamed game whose points were all discarded', () => {
  const stored = mergeData(STORED, buildIncomingData({}, 1), buildAnswers({incoming: 'stored'}));

  expect(mergeData(stored, buildIncomingData({label: 'Final', updatedAt: 2}, 1)).points).toMatchObject([
    {id: 'stored'},
  ]);
});

it('keeps both points when the user separates the games', () => {
  expect(mergeData(STORED, buildIncomingData({}, 1), SEPARATE_GAME_ANSWERS).points).toMatchObject([
    {gameId: 'game'},
    {gameId: 'other-game'},
  ]);
});

it('reports no conflict on the other phone after the games were separated', () => {
  const otherData = buildIncomingData({}, 1);

  expect(listConflicts(otherData, mergeData(STORED, otherData, SEPARATE_GAME_ANSWERS))).toEqual([]);
});
