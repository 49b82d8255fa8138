import {buildBunker, buildGap, buildLayout, buildZone} from '../../../test/fieldBuilders';
import {deleteItem, EMPTY_LAYOUT, putItem} from './layoutEdits';

const MIRROR_ON = {isMirrorOn: true, newMirrorId: 'new-mirror'};
const MIRROR_OFF = {...MIRROR_ON, isMirrorOn: false};
const LAYOUT = buildLayout(buildBunker('Wing 1', 37.5, 30, {shape: 'wing', rotationDeg: 30}));
const [SOURCE, MIRROR] = LAYOUT.bunkers;

describe('with mirroring on', () => {
  it('reflects a new bunker across the center line', () => {
    expect(MIRROR).toMatchObject({name: 'Wing 1', mirrorOf: SOURCE.id, x: 0.75, y: 0.25, rotationDeg: 150});
  });

  it('reflects a new gap', () => {
    const {gaps} = buildLayout(buildGap('Gap', [0, 30], [37.5, 60]));

    expect(gaps[1]).toMatchObject({x1: 1, y1: 0.25, x2: 0.75, y2: 0.5});
  });

  it('reflects a zone that borders on the center line', () => {
    const {zones} = buildLayout(buildZone('Zone', [0, 0], [75, 60]));

    expect(zones[1].points.map(([x]) => x)).toEqual([1, 0.5, 0.5, 1]);
  });

  it.each([
    ['a bunker on', 'bunkers', buildBunker('Can', 75, 30)],
    ['a bunker across', 'bunkers', buildBunker('Snake', 71, 30, {shape: 'snakeBeam'})],
    ['a gap across', 'gaps', buildGap('Gap', [70, 30], [80, 30])],
    ['a zone across', 'zones', buildZone('Zone', [0, 0], [100, 40])],
  ])('gives %s the center line no mirror', (_, key, item) => {
    expect(buildLayout(item)[key]).toEqual([item]);
  });

  it('renames the mirror with its source', () => {
    expect(putItem(LAYOUT, {...SOURCE, name: 'God'}, MIRROR_ON).bunkers[1].name).toBe('God');
  });

  it('moves the source with its mirror', () => {
    expect(putItem(LAYOUT, {...MIRROR, x: 0.875}, MIRROR_ON).bunkers[0]).toEqual({...SOURCE, x: 0.125});
  });

  it('removes the counterpart of a bunker that moves onto the center line', () => {
    expect(putItem(LAYOUT, {...MIRROR, x: 0.5}, MIRROR_ON).bunkers).toEqual([
      {...MIRROR, x: 0.5, mirrorOf: null},
    ]);
  });

  it('creates a mirror for a bunker that leaves the center line', () => {
    const bunker = buildBunker('Can', 75, 30);

    expect(putItem(buildLayout(bunker), {...bunker, x: 0.25}, MIRROR_ON).bunkers).toHaveLength(2);
  });

  it('leaves a bunker that was placed without a mirror unpaired', () => {
    const layout = putItem(EMPTY_LAYOUT, SOURCE, MIRROR_OFF);

    expect(putItem(layout, {...SOURCE, name: 'God'}, MIRROR_ON).bunkers).toHaveLength(1);
  });

  it('deletes both bunkers of a pair', () => {
    expect(deleteItem(LAYOUT, MIRROR, true).bunkers).toEqual([]);
  });
});

describe('with mirroring off', () => {
  it('adds one bunker', () => {
    expect(putItem(EMPTY_LAYOUT, SOURCE, MIRROR_OFF).bunkers).toEqual([SOURCE]);
  });

  it('unlinks a moved bunker under a name of its own', () => {
    const {bunkers} = putItem(LAYOUT, {...MIRROR, y: 0.9}, MIRROR_OFF);

    expect(bunkers).toEqual([SOURCE, {...MIRROR, y: 0.9, name: 'Wing 2', mirrorOf: null}]);
  });

  it('keeps the mirror of a deleted source, unlinked', () => {
    expect(deleteItem(LAYOUT, SOURCE, false).bunkers).toEqual([{...MIRROR, mirrorOf: null}]);
  });
});
