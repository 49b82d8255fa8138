import {normalizeName} from '../text/names';
import {MINUTE_MS, SECOND_MS} from '../time/duration';
import type {LeagueFormat, MatchConfig} from './matchConfig';
import {createMatchConfig} from './matchModes';

function createFormat(
  id: string,
  name: string,
  gameMinutes: number,
  rules: Partial<MatchConfig>,
): LeagueFormat {
  const config = createMatchConfig(gameMinutes, {pointBreakMs: 2 * MINUTE_MS, timeoutCount: 1, ...rules});
  return {id, updatedAt: 0, name, config};
}

/** The NXL values come from a second-hand summary of the 2026 rule book. The user guide marks the assumed ones. */
export const BUILT_IN_LEAGUE_FORMATS: readonly LeagueFormat[] = [
  createFormat('nxl-pro', 'NXL Pro', 15, {mercyLead: 6, changeoverMs: 45 * SECOND_MS}),
  createFormat('nxl-semi-pro', 'NXL Semi-Pro', 15, {
    mercyLead: 5,
    changeoverMs: 45 * SECOND_MS,
    hasOvertime: true,
  }),
  createFormat('nxl-division-2', 'NXL Division 2', 15, {mercyLead: 5}),
  createFormat('nxl-division-3-4', 'NXL Division 3 and 4', 12, {mercyLead: 4}),
  createFormat('nxl-division-5', 'NXL Division 5', 10, {mercyLead: 3}),
  createFormat('nxl-3v3', 'NXL 3v3 X-Ball', 6, {mercyLead: 3}),
  createFormat('race-to-4', 'Race to 4', 10, {raceTo: 4}),
];

export function findFormatByName(formats: readonly LeagueFormat[], name: string): LeagueFormat | undefined {
  return formats.find(format => normalizeName(format.name) === normalizeName(name));
}

/** Returns the error message for the name of a user's format, or undefined if it is valid. */
export function validateFormatName(name: string): string | undefined {
  if (findFormatByName(BUILT_IN_LEAGUE_FORMATS, name))
    return 'A built-in format has this name. Choose another.';
  return undefined;
}
