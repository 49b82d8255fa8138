import {
  buildBunker,
  buildEvent,
  buildEventData,
  buildGap,
  buildLayout,
  buildPoint,
  mergeData,
} from '../../../test/backupBuilders';

function buildGapPair(id, overrides = {}) {
  const source = buildGap(id, {name: 'Snake gap', ...overrides});
  return [source, {...source, id: `${id}-mirror`, mirrorOf: id, x1: 1 - source.x1, x2: 1 - source.x2}];
}

function buildData(updatedAt, items, points = []) {
  return buildEventData({events: [buildEvent({updatedAt, layout: buildLayout(items)})], points});
}

function listAddedGaps({events}) {
  return events[0].layout.gaps.filter(gap => gap.id !== 'wire');
}

const STORED = buildData(3, {gaps: buildGapPair('a')});
const POINT_WITH_GAP_B = buildPoint('point', {players: [{elimGapId: 'b'}], lanes: [{targetId: 'b'}]});

it('takes the later version of an item that both layouts have', () => {
  const merged = mergeData(STORED, buildData(4, {gaps: buildGapPair('a', {name: 'Tape'})}));

  expect(listAddedGaps(merged)).toMatchObject([{name: 'Tape'}, {name: 'Tape'}]);
});

it.each([2, 4])('keeps the items of both layouts when updatedAt is 3 stored and %d incoming', updatedAt => {
  const {layout} = mergeData(STORED, buildData(updatedAt, {bunkers: [buildBunker('tower')]})).events[0];

  expect(layout).toMatchObject({
    bunkers: [{id: 'home'}, {id: 'tower'}],
    gaps: [{id: 'wire'}, {id: 'a'}, {id: 'a-mirror'}],
  });
});

describe('when both scouts add a gap of one name at one position', () => {
  const incoming = buildData(2, {gaps: buildGapPair('b', {x1: 0.21})}, [POINT_WITH_GAP_B]);
  const merged = mergeData(STORED, incoming);

  it('keeps one gap with its mirror', () => {
    expect(listAddedGaps(merged)).toEqual(buildGapPair('a'));
  });

  it('moves the incoming marks to the stored gap', () => {
    expect(merged.points).toMatchObject([{players: [{elimGapId: 'a'}], lanes: [{targetId: 'a'}]}]);
  });

  it('adds no gap from the same file after a rename', () => {
    const renamedData = buildData(5, {gaps: buildGapPair('a', {name: 'Tape'})}, merged.points);

    expect(listAddedGaps(mergeData(renamedData, incoming))).toHaveLength(2);
  });
});

it('matches a gap drawn in the other half with the stored mirror', () => {
  const incoming = buildData(4, {gaps: buildGapPair('b', {x1: 0.8, x2: 0.8})}, [POINT_WITH_GAP_B]);

  expect(mergeData(STORED, incoming).points).toMatchObject([{lanes: [{targetId: 'a-mirror'}]}]);
});

it('renames the earlier of two distant gaps of one name, with its mirror', () => {
  const merged = mergeData(STORED, buildData(2, {gaps: buildGapPair('b', {y1: 0.8, y2: 0.9})}));

  expect(listAddedGaps(merged).map(gap => gap.name)).toEqual([
    'Snake gap',
    'Snake gap',
    'Snake gap (2)',
    'Snake gap (2)',
  ]);
});

it('restores a mirror that the later layout lacks', () => {
  const [source] = buildGapPair('a', {name: 'Tape'});

  expect(listAddedGaps(mergeData(STORED, buildData(4, {gaps: [source]})))).toEqual(
    buildGapPair('a', {name: 'Tape'}),
  );
});
