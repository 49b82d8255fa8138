import {analyzePoints, formatRows, LAYOUT} from '../../../test/analyticsBuilders';
import {createMirror} from '../field/mirroring';

function scoutFromBothEnds(players) {
  return ['left', 'right'].map(side => ({side, players}));
}

it('gives a bunker one row from either end', () => {
  const {occupancy} = analyzePoints([...scoutFromBothEnds(['Snake 1']), ...scoutFromBothEnds(['Snake 1'])]);

  expect(formatRows(occupancy)).toEqual(['Snake 1 4/4']);
});

it('gives a bunker in the opposing half a row of its own', () => {
  const {occupancy} = analyzePoints(scoutFromBothEnds(['Snake 1', 'Snake 1 (far)']));

  expect(formatRows(occupancy)).toEqual(['Snake 1 2/2', 'Snake 1 (far) 2/2']);
});

it('gives a bunker on the center line one row', () => {
  const {occupancy} = analyzePoints(scoutFromBothEnds(['Snake 50']));

  expect(formatRows(occupancy)).toEqual(['Snake 50 2/2']);
});

it('treats a bunker without a mirror as near from one end and far from the other', () => {
  const layout = {...LAYOUT, bunkers: LAYOUT.bunkers.filter(bunker => bunker.mirrorOf === null)};

  const {occupancy} = analyzePoints([{players: ['God']}, {side: 'right', players: ['God (far)']}], {layout});

  expect(formatRows(occupancy)).toEqual(['God 1/2', 'God (far) 1/2']);
});

describe('with a zone per half', () => {
  const zone = {
    id: 'half',
    name: 'Half',
    mirrorOf: null,
    points: [
      [0, 0],
      [0.5, 0],
      [0.5, 1],
      [0, 1],
    ],
  };
  const layout = {...LAYOUT, zones: [zone, createMirror(zone, 'half-mirror')]};

  it('maps each zone to its mirror', () => {
    const {zonePlayers} = analyzePoints(scoutFromBothEnds(['Home', 'God', 'Snake 3 (far)']), {layout});

    expect(formatRows(zonePlayers)).toEqual(['Half 4/2', 'Half (far) 2/2']);
  });

  it('counts a player on the center line for the near zone', () => {
    const {zonePlayers} = analyzePoints(scoutFromBothEnds(['Snake 50']), {layout});

    expect(formatRows(zonePlayers)).toEqual(['Half 2/2']);
  });
});
