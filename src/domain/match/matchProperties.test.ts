import fc from 'fast-check';

import {buildSetup} from '../../../test/matchBuilders';
import {advanceDeck, getNextExpiryMs} from './advanceDeck';
import {getPhase, isDeckEnded} from './deckState';
import {getFlagHoldMs} from './flagHold';
import {isActionAllowed} from './matchCommands';
import {listMatchCues} from './matchCues';
import {buildMatchTimeline, computeDeckState} from './matchTimeline';
import {undoCommand} from './matchUndo';

const OPTIONS = {seed: 20_270_108, numRuns: 300};
const LEAGUE_RULES = {
  gameMs: 181_000,
  mercyLead: 3,
  hasOvertime: true,
  timeoutCount: 2,
  changeoverMs: 20_000,
};
const SPLIT_DECK = {...buildSetup('xball', 'pro', LEAGUE_RULES), isSplitDeck: true};
const SETUPS = {
  'X-Ball': buildSetup('xball', 'pro', {gameMs: 181_000, raceTo: 3}),
  'X-Ball with league rules': buildSetup('xball', 'divisional', LEAGUE_RULES),
  'split deck': SPLIT_DECK,
  'Multi Match': buildSetup('multi', 'pro', {gameMs: 45_000}),
  Duel: buildSetup('duel'),
  'continuous Big Game': buildSetup('biggame', 'pro', {gameMs: 400_000}),
  'Big Game with breaks': buildSetup('biggame', 'pro', {gameMs: 400_000, pointBreakMs: 20_000}),
  PvP: buildSetup('pvp', 'pro', {gameMs: 70_000}),
};

function createActionArbitrary(setup) {
  const matchIndex = setup.isSplitDeck ? fc.constantFrom(0, 1) : fc.constant(0);
  const team = fc.constantFrom('A', 'B', null);
  const delta = fc.integer({min: -2, max: 2});
  return fc.oneof(
    {
      weight: 10,
      arbitrary: fc.record({
        type: fc.constantFrom('pause', 'resume', 'resume', 'resumeWithCountdown', 'resetPoint', 'skipBreak'),
      }),
    },
    {weight: 12, arbitrary: fc.record({type: fc.constantFrom('scorePoint', 'setFlag'), team})},
    {weight: 2, arbitrary: fc.record({type: fc.constant('callTimeout'), team: fc.constantFrom('A', 'B')})},
    {weight: 3, arbitrary: fc.record({type: fc.constant('changePoint'), matchIndex, team})},
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constant('adjustMatch'),
        matchIndex,
        scoreDelta: fc.record({A: delta, B: delta}),
        clockDeltaMs: fc.integer({min: -200_000, max: 200_000}),
      }),
    },
    {weight: 1, arbitrary: fc.record({type: fc.constant('endMatch'), matchIndex})},
  );
}

/** Generates a timeline and an instant after its last command. */
function createScenarioArbitrary(setup) {
  const delayMs = fc.integer({min: 1, max: 40_000});
  return fc
    .tuple(fc.array(fc.tuple(delayMs, createActionArbitrary(setup)), {maxLength: 50, size: 'max'}), delayMs)
    .map(([steps, finalDelayMs]) => {
      let elapsedMs = 0;
      const commands = steps.map(([stepDelayMs, action]) => ({
        ...action,
        elapsedMs: (elapsedMs += stepDelayMs),
      }));
      return {timeline: buildMatchTimeline(setup, commands), nowMs: elapsedMs + finalDelayMs};
    });
}

/** Returns the state after every command and every expiry. */
function listStates({timeline, nowMs}) {
  return timeline.checkpoints.flatMap((checkpoint, index) => {
    const endMs = timeline.commands[index]?.elapsedMs ?? nowMs;
    const states = [checkpoint];
    while (states.at(-1).elapsedMs < endMs) {
      states.push(
        advanceDeck(
          timeline.setup,
          states.at(-1),
          Math.min(endMs, getNextExpiryMs(timeline.setup, states.at(-1))),
        ),
      );
    }
    return states;
  });
}

function listStatePairs(scenario) {
  const states = listStates(scenario);
  return states.slice(1).map((next, index) => [states[index], next]);
}

function assertForAllScenarios(setup, assertScenario) {
  fc.assert(
    fc.property(createScenarioArbitrary(setup), createActionArbitrary(setup), assertScenario),
    OPTIONS,
  );
}

describe.each(Object.entries(SETUPS))('%s', (_name, setup) => {
  it('never has a negative clock', () => {
    assertForAllScenarios(setup, scenario => {
      const clocksMs = listStates(scenario).flatMap(deck => [
        deck.timeToHornMs ?? 0,
        ...deck.matches.map(match => match.gameRemainingMs),
      ]);

      expect(Math.min(...clocksMs)).toBeGreaterThanOrEqual(0);
    });
  });

  it('never holds the flag for longer than the live time', () => {
    assertForAllScenarios(setup, scenario => {
      const livePairs = listStatePairs(scenario).filter(
        ([deck]) => getPhase(deck) === 'live' && !deck.isPaused,
      );
      const liveMs = livePairs.reduce((sum, [deck, next]) => sum + next.elapsedMs - deck.elapsedMs, 0);
      const {flagSegments} = computeDeckState(scenario.timeline, scenario.nowMs).matches[0];

      expect(getFlagHoldMs(flagSegments, 'A') + getFlagHoldMs(flagSegments, 'B')).toBeLessThanOrEqual(liveMs);
    });
  });

  it('has the same state however it was sampled before', () => {
    assertForAllScenarios(setup, ({timeline, nowMs}) => {
      const endMs = nowMs + 300_000;
      let sampledDeck = timeline.checkpoints.at(-1);
      while (sampledDeck.elapsedMs < endMs) {
        sampledDeck = advanceDeck(
          setup,
          sampledDeck,
          Math.min(endMs, sampledDeck.elapsedMs + 500 + (nowMs % 9000)),
        );
      }

      expect(sampledDeck).toEqual(computeDeckState(timeline, endMs));
    });
  });

  it('lists the same cues however the window is split', () => {
    assertForAllScenarios(setup, ({timeline, nowMs}) => {
      const splitMs = timeline.commands.at(timeline.commands.length / 2)?.elapsedMs ?? 0;

      expect([...listMatchCues(timeline, 0, splitMs), ...listMatchCues(timeline, splitMs, nowMs)]).toEqual(
        listMatchCues(timeline, 0, nowMs),
      );
    });
  });

  it('treats an undone command that did not end the match as never given', () => {
    assertForAllScenarios(setup, ({timeline, nowMs}, action) => {
      const extendedTimeline = buildMatchTimeline(setup, [
        ...timeline.commands,
        {...action, elapsedMs: nowMs},
      ]);
      const undoMs = nowMs + 3000;
      const deck = computeDeckState(extendedTimeline, undoMs);
      fc.pre(
        action.type !== 'pause' &&
          action.type !== 'resume' &&
          isActionAllowed(setup, computeDeckState(timeline, nowMs), action),
      );
      fc.pre(!isDeckEnded(deck) && deck.lastHornMs <= nowMs);

      const undoneTimeline = buildMatchTimeline(setup, undoCommand(extendedTimeline, deck));

      expect(computeDeckState(undoneTimeline, undoMs)).toEqual(computeDeckState(timeline, undoMs));
    });
  });
});

describe('split deck', () => {
  it('never runs both game clocks together', () => {
    assertForAllScenarios(SPLIT_DECK, scenario => {
      const overlappingPairs = listStatePairs(scenario).filter(([deck, next]) =>
        deck.matches.every((match, index) => match.gameRemainingMs !== next.matches[index].gameRemainingMs),
      );

      expect(overlappingPairs).toEqual([]);
    });
  });

  it('gives each match its full break unless the break was skipped', () => {
    assertForAllScenarios(SPLIT_DECK, ({timeline, nowMs}) => {
      const commands = timeline.commands.filter(command => command.type !== 'skipBreak');
      const pointEndTimesMs = [-Infinity, -Infinity];
      const breaksMs = [];
      for (const [deck, next] of listStatePairs({
        timeline: buildMatchTimeline(SPLIT_DECK, commands),
        nowMs,
      })) {
        const {activeIndex} = deck;
        if (next.matches[activeIndex].points.length > deck.matches[activeIndex].points.length)
          pointEndTimesMs[activeIndex] = next.elapsedMs;
        if (next.lastHornMs !== deck.lastHornMs)
          breaksMs.push(next.lastHornMs - pointEndTimesMs[next.activeIndex]);
      }

      expect(Math.min(...breaksMs)).toBeGreaterThanOrEqual(60_000);
    });
  });
});
