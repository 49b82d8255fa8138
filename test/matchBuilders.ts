import {getMatch, getPhase} from '../src/domain/match/deckState';
import {summarizeMatch} from '../src/domain/match/matchResult';
import {createDefaultSetup, loadDefaults} from '../src/domain/match/matchSetup';
import {buildMatchTimeline, computeDeckState} from '../src/domain/match/matchTimeline';

export function buildSetup(mode = 'xball', ruleSet = 'pro', configOverrides = {}) {
  const setup = loadDefaults({...createDefaultSetup(), mode, ruleSet}, []);
  return {...setup, config: {...setup.config, ...configOverrides}};
}

export const XBALL_PRO = buildSetup();

/** Returns one X-Ball Pro command per letter of `winners`. Each point lasts 10 s, so point n (from 0) ends at 20 + 70n s. */
export function buildPoints(winners) {
  return [...winners].map((team, index) => ({type: 'scorePoint', team, elapsedMs: 20_000 + index * 70_000}));
}

/** Gives `actions` 1 s apart, from 55 s on. */
export function buildCommands(actions) {
  return actions.map((action, index) => ({...action, elapsedMs: 55_000 + index * 1000}));
}

/** Returns the deck at `elapsedMs`, merged with its active match, its phase, its next horn and the first match's summary. */
export function computeState(setup, commands, elapsedMs) {
  const deck = computeDeckState(buildMatchTimeline(setup, commands), elapsedMs);
  const hornMs = deck.timeToHornMs === null ? null : elapsedMs + deck.timeToHornMs;
  return {
    ...deck,
    ...getMatch(deck),
    phase: getPhase(deck),
    hornMs,
    summary: summarizeMatch(setup, 0, getMatch(deck, 0)),
  };
}
