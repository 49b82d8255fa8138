import {prepareSave, type WriteOperation} from '../../src/database/operations';
import {matchRecordsTable} from '../../src/database/tables/matchTables';
import {advanceDeck} from '../../src/domain/match/advanceDeck';
import {createDeckState, getMatch} from '../../src/domain/match/deckState';
import {BUILT_IN_LEAGUE_FORMATS} from '../../src/domain/match/leagueFormats';
import {applyAction} from '../../src/domain/match/matchCommands';
import {MATCH_MODES, RULE_SETS} from '../../src/domain/match/matchConfig';
import {type MatchSummary, summarizeMatch} from '../../src/domain/match/matchResult';
import {
  createDefaultSetup,
  DEFAULT_TEAM_NAMES,
  loadDefaults,
  type MatchSetup,
} from '../../src/domain/match/matchSetup';
import {MINUTE_MS} from '../../src/domain/time/duration';
import {type DatasetOptions, DAY_MS, LARGE_RECORD_COUNT, pickRandomItem} from './dataset';

const SAMPLE_MATCH_COUNT = 18;
const MATCHES_PER_WEEK = 3;
const OPPONENTS = ['Northside', 'Iron Wolves', 'Bayou Kings', 'Static', 'Harbor City Havoc', 'Outlaws'];

function createRandomSetup(getRandom: () => number): MatchSetup {
  const setup: MatchSetup = {
    ...createDefaultSetup(),
    teamNames: [{A: 'Red Tide', B: pickRandomItem(OPPONENTS, getRandom)}, DEFAULT_TEAM_NAMES[1]],
  };
  if (getRandom() < 0.5) {
    const {name, config} = pickRandomItem(BUILT_IN_LEAGUE_FORMATS, getRandom);
    return {...setup, formatName: name, config};
  }
  return loadDefaults(
    {...setup, mode: pickRandomItem(MATCH_MODES, getRandom), ruleSet: pickRandomItem(RULE_SETS, getRandom)},
    [],
  );
}

/** Plays random points through the match engine until the match ends. */
function simulateMatch(setup: MatchSetup, getRandom: () => number): MatchSummary {
  let deck = createDeckState(setup);
  for (;;) {
    const summary = summarizeMatch(setup, 0, getMatch(deck));
    if (summary) return summary;
    const team = getRandom() < 0.58 ? 'A' : 'B';
    const pointMs = Math.round((0.5 + getRandom() * 2) * MINUTE_MS);
    deck = advanceDeck(setup, deck, deck.elapsedMs + (deck.timeToHornMs ?? 0) + pointMs);
    deck = applyAction(setup, deck, {type: 'scorePoint', team});
    deck = applyAction(setup, deck, {type: 'setFlag', team});
  }
}

export function prepareMatchRecords({size, nowMs, getRandom}: DatasetOptions): WriteOperation[] {
  return Array.from({length: size === 'large' ? LARGE_RECORD_COUNT : SAMPLE_MATCH_COUNT}, (_, index) => {
    const weekIndex = Math.floor(index / MATCHES_PER_WEEK) % 520;
    const startedAt =
      nowMs - weekIndex * 7 * DAY_MS - ((index % MATCHES_PER_WEEK) + 1) * 83 * MINUTE_MS - index * 1000;
    const summary = simulateMatch(createRandomSetup(getRandom), getRandom);
    return prepareSave(matchRecordsTable, {
      ...summary,
      id: `sample-match-${index}`,
      startedAt,
      updatedAt: startedAt + summary.durationMs,
    });
  });
}
