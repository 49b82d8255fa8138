import {analyzePoints, repeatPoint} from '../../../test/analyticsBuilders';
import {listFindings} from './findings';

/** Returns the sentence of the finding of `kind`, or null. */
function findSentence(kind, points) {
  const finding = listFindings(analyzePoints(points)).find(candidate => candidate.kind === kind);
  return finding ? finding.prefix + finding.subject + finding.suffix : null;
}

describe('bunker', () => {
  it('names the habitual bunker that costs the most players', () => {
    const points = [
      ...repeatPoint(4, {players: [{bunker: 'Snake 1', out: 'break'}]}),
      ...repeatPoint(6, {players: ['Snake 1']}),
      ...repeatPoint(14, {players: ['Snake 3']}),
    ];

    expect(findSentence('bunker', points)).toBe(
      'Takes Snake 1 off the break in 10 of 24 points, and is shot on the way 4 times',
    );
  });

  it('names the bunker furthest upfield when nobody is shot', () => {
    const points = [{players: ['Home', 'Dorito 2']}, ...repeatPoint(3, {players: ['Home']})];

    expect(findSentence('bunker', points)).toBe(
      'Takes Dorito 2 off the break in 1 of 4 points, and always gets there',
    );
  });

  it('ignores a bunker taken in under a quarter of the points', () => {
    expect(findSentence('bunker', [{players: ['Dorito 2']}, ...repeatPoint(4)])).toBeNull();
  });
});

describe('lane', () => {
  it('names the target with the most kills, not the highest rate', () => {
    const points = ['kill', 'kill', 'none'].map(outcome => ({lanes: [['Snake gap (far)', outcome]]}));

    expect(findSentence('lane', [...points, {lanes: [['Home (far)', 'kill']]}])).toBe(
      'Shoots Snake gap (far): 2 kills in 3 lanes',
    );
  });

  it('is absent without a kill', () => {
    expect(findSentence('lane', [{lanes: [['Home (far)', 'none']]}])).toBeNull();
  });
});

describe('gap', () => {
  const pointWithGap = {players: [{out: 'break', gap: 'Snake gap'}]};

  it('names the recorded gap with the most break eliminations', () => {
    const points = [...repeatPoint(2, pointWithGap), ...repeatPoint(3, {players: [{out: 'break'}]})];

    expect(findSentence('gap', points)).toBe('Loses players in Snake gap: 2 of the 5 shot on the break');
  });

  it('is absent for one elimination', () => {
    expect(findSentence('gap', [pointWithGap])).toBeNull();
  });
});

describe('repeat', () => {
  const buildPoints = (result, bunkers) => bunkers.map(bunker => ({players: [bunker], result}));

  it('reports repeating from two thirds of the time', () => {
    expect(findSentence('repeat', buildPoints('won', ['Home', 'Home', 'Home', 'God']))).toBe(
      'Repeats the breakout after a win, 2 of 3 times',
    );
  });

  it('reports changing from two thirds of the time', () => {
    expect(findSentence('repeat', buildPoints('lost', ['Home', 'God', 'Can', 'Can']))).toBe(
      'Changes the breakout after a loss, 2 of 3 times',
    );
  });

  it('is absent for an even split', () => {
    expect(findSentence('repeat', buildPoints('won', ['Home', 'Home', 'God', 'God', 'Can']))).toBeNull();
  });

  it('is absent for two pairs of points', () => {
    expect(findSentence('repeat', buildPoints('won', ['Home', 'Home', 'Home']))).toBeNull();
  });
});

describe('secondary', () => {
  const point = {players: [{bunker: 'God', secondary: 'Snake 1'}]};

  it('names the most frequent path', () => {
    expect(findSentence('secondary', [point, point, {}])).toBe('Moves from God to Snake 1 in 2 of 3 points');
  });

  it('is absent for a path seen in one point', () => {
    expect(findSentence('secondary', [point])).toBeNull();
  });
});

describe('run-and-gun', () => {
  const point = {players: [{bunker: 'God', runAndGun: true}]};

  it('names the most frequent zone', () => {
    expect(findSentence('runAndGun', [point, ...repeatPoint(3)])).toBe(
      'Runs and guns in 1 of 4 points, 1 of them into Snake side',
    );
  });

  it('is absent in under a quarter of the points', () => {
    expect(findSentence('runAndGun', [point, ...repeatPoint(4)])).toBeNull();
  });
});

it('keeps the first five findings when all six rules apply', () => {
  const player = {bunker: 'God', secondary: 'Snake 1', runAndGun: true, out: 'break', gap: 'Snake gap'};

  const findings = listFindings(
    analyzePoints(repeatPoint(4, {players: [player], lanes: [['Home (far)', 'kill']]})),
  );

  expect(findings.map(finding => finding.kind)).toEqual(['bunker', 'lane', 'gap', 'repeat', 'secondary']);
});
