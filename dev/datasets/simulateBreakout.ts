import type {FieldLayout} from '../../src/domain/field/fieldLayout';
import {createPlayerInBunker, getItemByName} from '../../src/domain/scouting/examplePoint';
import type {Lane, Player, PointMarks} from '../../src/domain/scouting/scoutPoint';

/** Five bunker names that every built-in template has, from the dorito side to the snake side. */
export type Breakout = readonly string[];

export const BREAKOUTS: readonly Breakout[] = [
  ['Dorito 1', 'Tower', 'Home', 'Can', 'Snake 1'],
  ['Dorito 1', 'Temple', 'Home', 'Can', 'God'],
  ['Dorito Corner', 'Tower', 'Home', 'God', 'Snake Corner'],
  ['Dorito 2', 'Home', 'Home', 'Can', 'Snake Corner'],
  ['Dorito Corner', 'Brick', 'Home', 'God', 'Snake 1'],
  ['Dorito 2', 'Temple', 'Tower', 'Can', 'God'],
];

interface BunkerProfile {
  breakEliminationRate: number;
  runAndGunRate?: number;
  gapName?: string;
  secondaryName?: string;
  lane?: {targetName: string; killRate: number};
}

const BUNKER_PROFILES: Record<string, BunkerProfile> = {
  Home: {breakEliminationRate: 0.02, secondaryName: 'Brick', lane: {targetName: 'Snake gap', killRate: 0.42}},
  Tower: {breakEliminationRate: 0.06, lane: {targetName: 'Dorito gap', killRate: 0.22}},
  Can: {breakEliminationRate: 0.05, secondaryName: 'Aztec', lane: {targetName: 'Tower', killRate: 0.1}},
  Brick: {breakEliminationRate: 0.2, gapName: 'Centre gap', secondaryName: 'Centre 50'},
  Temple: {breakEliminationRate: 0.12, secondaryName: 'Dorito 3'},
  God: {breakEliminationRate: 0.1, runAndGunRate: 0.2, secondaryName: 'Snake 2'},
  'Dorito 1': {
    breakEliminationRate: 0.15,
    runAndGunRate: 0.3,
    gapName: 'Dorito gap',
    secondaryName: 'Dorito 2',
  },
  'Dorito 2': {
    breakEliminationRate: 0.35,
    runAndGunRate: 0.2,
    gapName: 'Dorito gap',
    secondaryName: 'Dorito 50',
  },
  'Dorito Corner': {breakEliminationRate: 0.08, runAndGunRate: 0.4, secondaryName: 'Dorito 1'},
  'Snake 1': {breakEliminationRate: 0.38, runAndGunRate: 0.3, gapName: 'Snake gap', secondaryName: 'Snake 3'},
  'Snake Corner': {breakEliminationRate: 0.1, runAndGunRate: 0.5, secondaryName: 'Snake 1'},
};
const SECONDARY_RATE = 0.3;
const LANE_RATE = 0.7;
const LATE_ELIMINATION_RATE = 0.08;

/** Returns the marks of one point from the left end of a built-in layout. */
export function simulateBreakout(
  layout: FieldLayout,
  breakout: Breakout,
  getRandom: () => number,
): PointMarks {
  const players: Player[] = [];
  const lanes: Lane[] = [];
  breakout.forEach((name, index) => {
    const profile = BUNKER_PROFILES[name];
    if (!profile) throw new RangeError(`BUNKER_PROFILES has no entry for "${name}"`);
    const {breakEliminationRate, runAndGunRate = 0, gapName, secondaryName, lane} = profile;
    const slot = index + 1;
    const isOutOnBreak = getRandom() < breakEliminationRate;
    const laterPhase = getRandom() < LATE_ELIMINATION_RATE ? 'after' : null;
    const hasSecondary = !isOutOnBreak && getRandom() < SECONDARY_RATE;
    players.push({
      ...createPlayerInBunker(layout, slot, name),
      runAndGun: getRandom() < runAndGunRate,
      secondaryBunkerId: hasSecondary && secondaryName ? getItemByName(layout, secondaryName).id : null,
      eliminated: isOutOnBreak || laterPhase !== null,
      elimPhase: isOutOnBreak ? 'break' : laterPhase,
      elimGapId: isOutOnBreak && gapName ? getItemByName(layout, gapName).id : null,
    });
    if (lane && getRandom() < LANE_RATE) {
      const target = getItemByName(layout, `${lane.targetName} (far)`);
      lanes.push({slot, targetId: target.id, outcome: getRandom() < lane.killRate ? 'kill' : 'none'});
    }
  });
  return {side: 'left', players, lanes};
}
