import {MINUTE_MS} from '../time/duration';
import type {MatchConfig, MatchMode, RuleSet, RuleSetPreset} from './matchConfig';

interface ModeTraits {
  /** Each point has its own clock, and the match ends after `roundCount` points. */
  resetsClockEachPoint: boolean;
  tracksFlag: boolean;
  /** With the point break off, a point adds to the score without stopping play. */
  canPlayContinuously: boolean;
  hasLeagueRules: boolean;
}

const NO_TRAITS: ModeTraits = {
  resetsClockEachPoint: false,
  tracksFlag: false,
  canPlayContinuously: false,
  hasLeagueRules: false,
};

export const MODE_TRAITS: Record<MatchMode, ModeTraits> = {
  xball: {...NO_TRAITS, hasLeagueRules: true},
  multi: {...NO_TRAITS, resetsClockEachPoint: true},
  duel: {...NO_TRAITS, resetsClockEachPoint: true},
  biggame: {...NO_TRAITS, tracksFlag: true, canPlayContinuously: true},
  pvp: {...NO_TRAITS, resetsClockEachPoint: true},
};

/** Returns a configuration with every optional rule off, apart from `overrides`. */
export function createMatchConfig(gameMinutes: number, overrides: Partial<MatchConfig> = {}): MatchConfig {
  return {
    gameMs: gameMinutes * MINUTE_MS,
    pointBreakMs: null,
    halftimeMs: null,
    raceTo: null,
    roundCount: 1,
    countdownS: 10,
    mercyLead: null,
    timeoutCount: 0,
    hasOvertime: false,
    changeoverMs: MINUTE_MS,
    ...overrides,
  };
}

const BUILT_IN_CONFIGS: Record<MatchMode, Record<RuleSet, MatchConfig>> = {
  xball: {
    pro: createMatchConfig(20, {
      halftimeMs: 2 * MINUTE_MS,
      pointBreakMs: MINUTE_MS,
      raceTo: 9,
      timeoutCount: 1,
    }),
    divisional: createMatchConfig(15, {pointBreakMs: MINUTE_MS, raceTo: 7, timeoutCount: 1}),
  },
  multi: {
    pro: createMatchConfig(3, {roundCount: 7, pointBreakMs: MINUTE_MS}),
    divisional: createMatchConfig(3, {roundCount: 5, pointBreakMs: 1.5 * MINUTE_MS}),
  },
  duel: {pro: createMatchConfig(5), divisional: createMatchConfig(5)},
  biggame: {pro: createMatchConfig(30), divisional: createMatchConfig(30)},
  pvp: {pro: createMatchConfig(3, {roundCount: 5}), divisional: createMatchConfig(3, {roundCount: 3})},
};

/** Returns the user's preset for `mode` and `ruleSet`, or the built-in values if there is none. */
export function getDefaultConfig(
  mode: MatchMode,
  ruleSet: RuleSet,
  presets: readonly RuleSetPreset[] = [],
): MatchConfig {
  return (
    presets.find(preset => preset.mode === mode && preset.ruleSet === ruleSet)?.defaults ??
    BUILT_IN_CONFIGS[mode][ruleSet]
  );
}
