import {
  buildAnswers,
  buildEventData,
  buildPoint,
  listConflicts,
  mergeData,
} from '../../../test/backupBuilders';

const DATA_A = buildEventData({points: [buildPoint('a', {players: [{}, {}], lanes: [{}]})]});
const DATA_B = buildEventData({points: [buildPoint('b')]});

it('combines points of different numbers', () => {
  const incoming = buildEventData({points: [buildPoint('b', {number: 2})]});

  expect(mergeData(DATA_A, incoming).points).toMatchObject([{id: 'a'}, {id: 'b'}]);
});

it('replaces a point together with all its marks', () => {
  const editedPoint = buildPoint('a', {updatedAt: 2, players: [{runAndGun: true}]});

  expect(mergeData(DATA_A, buildEventData({points: [editedPoint]})).points).toEqual([editedPoint]);
});

it('reports two points of one number as a conflict', () => {
  expect(listConflicts(DATA_A, DATA_B)).toMatchObject([
    {stored: {id: 'a'}, incoming: {id: 'b'}, isIncomingPreferred: false},
  ]);
});

describe.each([
  {answer: 'stored', keptId: 'a'},
  {answer: 'incoming', keptId: 'b'},
])('after the answer "$answer"', ({answer, keptId}) => {
  const merged = mergeData(DATA_A, DATA_B, buildAnswers({b: answer}));

  it(`keeps only point "${keptId}"`, () => {
    expect(merged.points).toMatchObject([{id: keptId}]);
  });

  it('reports no conflict for the same file', () => {
    expect(listConflicts(merged, DATA_B)).toEqual([]);
  });

  it('reports no conflict for an earlier file of the same phone', () => {
    expect(listConflicts(merged, DATA_A)).toEqual([]);
  });
});

describe('on the phone whose point the sender discarded', () => {
  const senderData = mergeData(DATA_A, DATA_B, buildAnswers({b: 'stored'}));

  it('proposes the answer of the sender', () => {
    expect(listConflicts(DATA_B, senderData)).toMatchObject([{isIncomingPreferred: true}]);
  });

  it('deletes no point without an answer', () => {
    expect(mergeData(DATA_B, senderData).points).toMatchObject([{id: 'b'}]);
  });

  it('remembers the opposite answer although its clock is behind', () => {
    const merged = mergeData(DATA_B, senderData, buildAnswers({a: 'stored'}, {answeredAt: 5}));

    expect(listConflicts(merged, senderData)).toEqual([]);
  });
});

it('imports a discarded point once the kept one is deleted', () => {
  const merged = mergeData(DATA_A, DATA_B, buildAnswers({b: 'stored'}));

  expect(mergeData({...merged, points: []}, DATA_B).points).toMatchObject([{id: 'b'}]);
});
