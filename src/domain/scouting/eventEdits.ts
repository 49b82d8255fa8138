import {createNumberedName} from '../field/itemNames';
import {normalizeName} from '../text/names';
import type {Game, Team} from './scoutingEvent';

export function findTeamByName(teams: readonly Team[], name: string): Team | null {
  return teams.find(team => normalizeName(team.name) === normalizeName(name)) ?? null;
}

/** Returns an error message if one of `otherTeams` has `name`. */
export function validateTeamName(name: string, otherTeams: readonly Team[]): string | undefined {
  const duplicate = findTeamByName(otherTeams, name);
  return duplicate ? `This event already has a team named ${duplicate.name}.` : undefined;
}

/** Returns "Game 3" for a team with two games, or the next such label that is unused. */
export function proposeGameLabel(teamGames: readonly Game[]): string {
  const usedNames = teamGames.map(game => ({name: game.label}));
  return createNumberedName('Game', usedNames, teamGames.length + 1);
}
