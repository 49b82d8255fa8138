import {analyzePoints, formatRows, LAYOUT} from '../../../test/analyticsBuilders';
import {findCommonLaneOrigin} from './itemStatistics';

describe('occupancy', () => {
  it('divides the points with a player at the bunker by all points', () => {
    const {occupancy} = analyzePoints([
      {players: ['Dorito 2', 'Home']},
      {players: ['Dorito 2']},
      {players: ['Home']},
      {players: ['Home']},
    ]);

    expect(formatRows(occupancy)).toEqual(['Home 3/4', 'Dorito 2 2/4']);
  });

  it('counts two players in one bunker once', () => {
    const {occupancy} = analyzePoints([{players: ['Home', 'Home']}, {}]);

    expect(formatRows(occupancy)).toEqual(['Home 1/2']);
  });

  it('ignores secondary bunkers and open-field players', () => {
    const {occupancy} = analyzePoints([
      {
        players: [
          {bunker: 'God', secondary: 'Snake 1'},
          {x: 0.2, y: 0.5},
        ],
      },
    ]);

    expect(formatRows(occupancy)).toEqual(['God 1/1']);
  });

  it('counts a point with result "noPoint"', () => {
    const {occupancy} = analyzePoints([{players: ['Home'], result: 'noPoint'}, {}]);

    expect(formatRows(occupancy)).toEqual(['Home 1/2']);
  });

  it('lists each point behind a row once', () => {
    const {occupancy} = analyzePoints([{players: ['Home', 'Home']}, {}, {players: ['Home']}]);

    expect(occupancy[0].points.map(point => point.source.number)).toEqual([1, 3]);
  });
});

describe('lane effectiveness', () => {
  it('divides kills by lanes per target, highest rate first', () => {
    const {laneEffectiveness} = analyzePoints([
      {
        lanes: [
          ['Snake gap (far)', 'kill'],
          ['Snake gap (far)', 'none'],
          ['Home (far)', 'none'],
        ],
      },
      {
        lanes: [
          ['Snake gap (far)', 'kill'],
          ['Tower (far)', 'kill'],
        ],
      },
    ]);

    expect(formatRows(laneEffectiveness)).toEqual([
      'Tower (far) 1/1',
      'Snake gap (far) 2/3',
      'Home (far) 0/1',
    ]);
  });

  it('finds the bunker that shoots a target most often', () => {
    const {laneEffectiveness} = analyzePoints([
      {
        players: ['Can', 'Home'],
        lanes: [
          ['God (far)', 'kill', 1],
          ['God (far)', 'none', 2],
        ],
      },
      {players: ['Home'], lanes: [['God (far)', 'none', 1]]},
    ]);

    expect(findCommonLaneOrigin(laneEffectiveness[0]).label).toBe('Home');
  });
});

describe('eliminations', () => {
  const points = [
    {
      players: [
        {bunker: 'Snake 1', out: 'break', gap: 'Snake gap'},
        {bunker: 'Home', out: 'after', gap: 'Centre gap'},
      ],
    },
    {players: [{bunker: 'Snake 1', out: 'break', gap: 'Snake gap'}, {bunker: 'Home', out: 'break'}, 'Home']},
    {players: ['Snake 1']},
    {players: ['Home']},
  ];

  it('groups those on the break by gap', () => {
    expect(formatRows(analyzePoints(points).breakKills)).toEqual(['Snake gap 2/3', 'No gap recorded 1/3']);
  });

  it('divides the survivors of the break by the players who broke to each bunker, lowest rate first', () => {
    expect(formatRows(analyzePoints(points).breakSurvival)).toEqual(['Snake 1 1/3', 'Home 3/4']);
  });

  it('divides those on the break by all points', () => {
    expect(analyzePoints(points).breakEliminations).toEqual({count: 3, total: 4});
  });
});

describe('secondary paths', () => {
  it('counts each direction of a pair separately', () => {
    const {secondaryPaths} = analyzePoints([
      {players: [{bunker: 'Snake 1', secondary: 'God'}]},
      {players: [{bunker: 'God', secondary: 'Snake 1'}]},
      {players: [{bunker: 'God', secondary: 'Snake 1'}, 'Home']},
    ]);

    expect(formatRows(secondaryPaths)).toEqual(['God to Snake 1 2/3', 'Snake 1 to God 1/3']);
  });

  it('keeps the ten most frequent of eleven', () => {
    const frequentTargets = LAYOUT.bunkers.slice(1, 11).map(bunker => bunker.name);
    const targets = ['Aztec', ...frequentTargets, ...frequentTargets];

    const {secondaryPaths} = analyzePoints(
      targets.map(secondary => ({players: [{bunker: 'Home', secondary}]})),
    );

    expect(secondaryPaths.map(path => path.count)).toEqual([2, 2, 2, 2, 2, 2, 2, 2, 2, 2]);
  });
});

describe('zones', () => {
  it('divides the players in each zone by all points, and lists an unused zone', () => {
    const {zonePlayers} = analyzePoints([{players: ['Snake 1', 'God', 'Home']}, {players: ['Snake 1']}]);

    expect(formatRows(zonePlayers)).toEqual(['Snake side 3/2', 'Centre 1/2', 'Dorito side 0/2']);
  });

  it('assigns an open-field player by position', () => {
    const {zonePlayers} = analyzePoints([{players: [{x: 0.2, y: 0.1}]}]);

    expect(formatRows(zonePlayers)[0]).toBe('Dorito side 1/1');
  });

  it('groups the players outside every zone', () => {
    const layout = {...LAYOUT, zones: LAYOUT.zones.slice(0, 1)};

    const {zonePlayers} = analyzePoints([{players: ['Snake 1']}], {layout});

    expect(formatRows(zonePlayers)).toEqual(['Outside the zones 1/1', 'Dorito side 0/1']);
  });

  it('divides the points with a run-and-gun into each zone by all points', () => {
    const runners = [
      {bunker: 'Snake 1', runAndGun: true},
      {bunker: 'God', runAndGun: true},
    ];

    const {runAndGunByZone} = analyzePoints([{players: runners}, {players: ['Snake 1', 'Home']}]);

    expect(formatRows(runAndGunByZone)).toEqual(['Snake side 1/2', 'Centre 0/2', 'Dorito side 0/2']);
  });
});
