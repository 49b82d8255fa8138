import {z} from 'zod';

import {type FieldLayout, listItems} from '../field/fieldLayout';
import {getPresetId} from '../match/matchConfig';
import type {MarkedPoint} from '../scouting/scoutPoint';
import {type BackupData, COLLECTION_NAMES, type CollectionName} from './backupData';
import {estimateSizeBytes} from './backupFile';
import {collectIds, indexById, listIds} from './recordIds';

/** Android cannot read back a row over 2 MB, and a merge can join two layouts. */
const MAX_RECORD_SIZE_BYTES = 500_000;

function hasStorableSize(record: object): boolean {
  return estimateSizeBytes(JSON.stringify(record)) <= MAX_RECORD_SIZE_BYTES;
}

/** Returns a function that reports whether it receives a key for the first time. */
function createUniquenessCheck(): (key: string | number) => boolean {
  const seenKeys = new Set<string | number>();
  return key => {
    const isUnique = !seenKeys.has(key);
    seenKeys.add(key);
    return isUnique;
  };
}

function hasUniqueItemIds({layout}: {layout: FieldLayout}): boolean {
  return listIds(listItems(layout)).every(createUniquenessCheck());
}

function hasValidMirrors({layout: {bunkers, gaps, zones}}: {layout: FieldLayout}): boolean {
  return [bunkers, gaps, zones].every(items => {
    const sourceIds = collectIds(items.filter(item => item.mirrorOf === null));
    const isUnique = createUniquenessCheck();
    return items.every(({mirrorOf}) => mirrorOf === null || (sourceIds.has(mirrorOf) && isUnique(mirrorOf)));
  });
}

function createMarkCheck(layout: FieldLayout): (point: MarkedPoint) => boolean {
  const bunkerIds = collectIds(layout.bunkers);
  const gapIds = collectIds(layout.gaps);
  const isNullOrIn = (id: string | null, ids: Set<string>): boolean => id === null || ids.has(id);
  return ({players, lanes}) =>
    lanes.every(({targetId}) => bunkerIds.has(targetId) || gapIds.has(targetId)) &&
    players.every(
      ({bunkerId, secondaryBunkerId, elimGapId}) =>
        isNullOrIn(bunkerId, bunkerIds) &&
        isNullOrIn(secondaryBunkerId, bunkerIds) &&
        isNullOrIn(elimGapId, gapIds),
    );
}

/** Validates uniqueness, references and record sizes. Each record must have passed its own schema. */
export const integritySchema = z.custom<BackupData>().superRefine((data, context) => {
  function checkRule<Name extends CollectionName>(
    name: Name,
    message: string,
    isValid: (record: BackupData[Name][number]) => boolean,
  ): void {
    const index = data[name].findIndex(record => !isValid(record));
    if (index >= 0) context.addIssue({code: 'custom', path: [name, index], message});
  }

  for (const name of COLLECTION_NAMES) {
    const isUnique = createUniquenessCheck();
    checkRule(name, 'id is not unique', record => isUnique(record.id));
    checkRule(name, `the record is over ${MAX_RECORD_SIZE_BYTES} bytes`, hasStorableSize);
  }
  checkRule('ruleSetPresets', 'id is not "<mode>-<ruleSet>"', preset => preset.id === getPresetId(preset));

  for (const name of ['fields', 'events'] as const) {
    checkRule(name, 'the id of a layout item is not unique', hasUniqueItemIds);
    checkRule(name, 'mirrorOf does not name a source item with one mirror', hasValidMirrors);
  }

  const eventIds = collectIds(data.events);
  for (const name of ['teams', 'pointChoices'] as const) {
    checkRule(name, 'eventId names no event', record => eventIds.has(record.eventId));
  }
  const teamsById = indexById(data.teams);
  checkRule(
    'games',
    'teamId names no team of its event',
    game => teamsById.get(game.teamId)?.eventId === game.eventId,
  );
  const gamesById = indexById(data.games);
  checkRule(
    'points',
    'gameId names no game of its event',
    point => gamesById.get(point.gameId)?.eventId === point.eventId,
  );

  const isUniqueNumber = createUniquenessCheck();
  checkRule('points', 'number is not unique in its game', point =>
    isUniqueNumber(`${point.gameId}/${point.number}`),
  );
  checkRule('points', 'the slot of a player is not unique', point =>
    point.players.map(player => player.slot).every(createUniquenessCheck()),
  );
  checkRule('points', 'the slot of a lane has no player', ({players, lanes}) =>
    lanes.every(lane => players.some(player => player.slot === lane.slot)),
  );
  for (const markKind of ['players', 'lanes'] as const) {
    const isUnique = createUniquenessCheck();
    checkRule('points', 'the id of a mark is not unique', point =>
      point[markKind].every(mark => isUnique(mark.id)),
    );
  }
  const markChecks = new Map(data.events.map(event => [event.id, createMarkCheck(event.layout)]));
  checkRule(
    'points',
    'a mark names no bunker or gap of its event',
    point => markChecks.get(point.eventId)?.(point) ?? false,
  );
});
