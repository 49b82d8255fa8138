import {
  type MatchConfig,
  matchConfigSchema,
  type MatchMode,
  type RuleSet,
  type RuleSetPreset,
} from './matchConfig';
import {getDefaultConfig, MODE_TRAITS} from './matchModes';
import type {MatchRecord, TeamSide} from './matchRecord';

export type TeamNames = Record<TeamSide, string>;

/** 1 is the second match of a split deck. */
export type MatchIndex = 0 | 1;

export const DEFAULT_TEAM_NAMES: [TeamNames, TeamNames] = [
  {A: 'Team A', B: 'Team B'},
  {A: 'Team C', B: 'Team D'},
];

export interface MatchRules {
  mode: MatchMode;
  config: MatchConfig;
}

export interface MatchSetup extends MatchRules {
  ruleSet: RuleSet;
  /** Null unless `config` was loaded from a league format. */
  formatName: string | null;
  isSplitDeck: boolean;
  /** Indexed by MatchIndex. */
  teamNames: [TeamNames, TeamNames];
}

type MatchConfigErrors = Partial<Record<keyof MatchConfig, string>>;

export function createDefaultSetup(presets: readonly RuleSetPreset[] = []): MatchSetup {
  return {
    mode: 'xball',
    ruleSet: 'pro',
    formatName: null,
    config: getDefaultConfig('xball', 'pro', presets),
    isSplitDeck: false,
    teamNames: DEFAULT_TEAM_NAMES,
  };
}

export function createRematchSetup({
  mode,
  ruleSet,
  formatName,
  config,
  teamA,
  teamB,
}: MatchRecord): MatchSetup {
  return {
    mode,
    ruleSet,
    formatName,
    config,
    isSplitDeck: false,
    teamNames: [{A: teamA, B: teamB}, DEFAULT_TEAM_NAMES[1]],
  };
}

/** Replaces the timing with the defaults of the setup's mode and rule set, and keeps the team names. */
export function loadDefaults(setup: MatchSetup, presets: readonly RuleSetPreset[]): MatchSetup {
  const {mode, ruleSet} = setup;
  return {
    ...setup,
    formatName: null,
    config: getDefaultConfig(mode, ruleSet, presets),
    isSplitDeck: setup.isSplitDeck && MODE_TRAITS[mode].hasLeagueRules,
  };
}

export function mapTeamNames(
  setup: MatchSetup,
  mapName: (name: string, matchIndex: MatchIndex, team: TeamSide) => string,
): MatchSetup {
  const mapMatchNames = (matchIndex: MatchIndex): TeamNames => ({
    A: mapName(setup.teamNames[matchIndex].A, matchIndex, 'A'),
    B: mapName(setup.teamNames[matchIndex].B, matchIndex, 'B'),
  });
  return {...setup, teamNames: [mapMatchNames(0), mapMatchNames(1)]};
}

export function fillDefaultTeamNames(setup: MatchSetup): MatchSetup {
  return mapTeamNames(setup, (name, matchIndex, team) => name.trim() || DEFAULT_TEAM_NAMES[matchIndex][team]);
}

/** The form shows default names as placeholders, so that typing needs no deleting first. */
export function clearDefaultTeamNames(setup: MatchSetup): MatchSetup {
  return mapTeamNames(setup, (name, matchIndex, team) =>
    name === DEFAULT_TEAM_NAMES[matchIndex][team] ? '' : name,
  );
}

export function listMatchIndexes(setup: MatchSetup): MatchIndex[] {
  return setup.isSplitDeck ? [0, 1] : [0];
}

export function isContinuousPlay({mode, config}: MatchRules): boolean {
  return MODE_TRAITS[mode].canPlayContinuously && config.pointBreakMs === null;
}

export function validateMatchConfig(config: MatchConfig): MatchConfigErrors {
  const issues = matchConfigSchema.safeParse(config).error?.issues ?? [];
  return Object.fromEntries(issues.map(issue => [issue.path[0], issue.message]));
}

export function isMatchConfigValid(config: MatchConfig): boolean {
  return matchConfigSchema.safeParse(config).success;
}
