import fc from 'fast-check';

import {
  buildAnswers,
  buildEventData,
  buildFileText,
  buildGame,
  buildGap,
  buildPoint,
  buildTeam,
  listConflicts,
  mergeData,
} from '../../../test/backupBuilders';
import {createImportReport, isUpToDate} from './importReport';
import {parseBackup} from './parseBackup';

const PROPERTY_OPTIONS = {seed: 20_270_313, numRuns: 300};
const NAMES = ['Alpha', 'Bravo', 'Charlie'];

const pickItem = (items, index) => items[index % items.length];
const replaceItem = (items, item) => items.map(other => (other.id === item.id ? item : other));
const hasName = (items, name) => items.some(item => item.name === name);

/** Each edit returns the collections that it changes. */
const EDITS = {
  addTeam: ({teams}, {id, updatedAt, name}) =>
    hasName(teams, name) ? {} : {teams: [...teams, buildTeam({id, updatedAt, name})]},
  renameTeam: ({teams}, {updatedAt, name, index}) =>
    hasName(teams, name) ? {} : {teams: replaceItem(teams, {...pickItem(teams, index), updatedAt, name})},
  addGame: ({teams, games}, {id, updatedAt, name, index}) => ({
    games: [...games, buildGame({id, updatedAt, label: name, teamId: pickItem(teams, index).id})],
  }),
  renameGame: ({games}, {updatedAt, name, index}) => ({
    games: replaceItem(games, {...pickItem(games, index), updatedAt, label: name}),
  }),
  addGap({events: [event]}, {id, updatedAt, name, index}) {
    if (hasName(event.layout.gaps, name)) return {};
    const gap = buildGap(id, {name, y1: index % 2, y2: index % 2});
    const gaps = [...event.layout.gaps, gap, {...gap, id: `${id}-mirror`, mirrorOf: id, x1: 0.8, x2: 0.8}];
    return {events: [{...event, updatedAt, layout: {...event.layout, gaps}}]};
  },
  addPoint({events: [event], games, points}, {id, updatedAt, index}) {
    const gameId = pickItem(games, index).id;
    const number = points.filter(point => point.gameId === gameId).length + 1;
    const lanes = [{targetId: pickItem(event.layout.gaps, index).id}];
    return {points: [...points, buildPoint(id, {updatedAt, gameId, number, lanes})]};
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.constantFrom(0, 1),
    action: fc.constantFrom('import', 'addPoint', ...Object.keys(EDITS)),
    name: fc.constantFrom(...NAMES),
    index: fc.nat(5),
  }),
  {maxLength: 30, size: 'max'},
);

function importWithAnswer(stored, incoming, answer, answeredAt = 1000) {
  const entries = listConflicts(stored, incoming).map(conflict => [
    conflict.incoming.id,
    conflict.isIncomingPreferred ? 'incoming' : answer,
  ]);
  return mergeData(stored, incoming, buildAnswers(Object.fromEntries(entries), {answeredAt}));
}

/** Runs `steps` on two phones that start from one event file. Phone 0 then imports the file of phone 1. */
function simulateScouts(steps) {
  const phones = [buildEventData(), buildEventData()];
  steps.forEach(({phoneIndex, action, name, index}, stepIndex) => {
    const data = phones[phoneIndex];
    const updatedAt = stepIndex + 2;
    phones[phoneIndex] =
      action === 'import'
        ? importWithAnswer(data, phones[1 - phoneIndex], pickItem(['stored', 'incoming'], index), updatedAt)
        : {...data, ...EDITS[action](data, {id: `record-${stepIndex}`, updatedAt, name, index})};
  });
  return {merged: importWithAnswer(phones[0], phones[1], 'stored'), other: phones[1]};
}

function assertProperty(checkResult) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => checkResult(simulateScouts(steps))),
    PROPERTY_OPTIONS,
  );
}

it('produces a valid file', () =>
  assertProperty(async ({merged}) => {
    expect((await parseBackup(buildFileText(merged))).data).toEqual(merged);
  }));

it('changes nothing when the same file is imported again', () =>
  assertProperty(({merged, other}) => {
    expect(isUpToDate(createImportReport(merged, other))).toBe(true);
  }));

it('leaves no open question for the phone that imports the result', () =>
  assertProperty(({merged, other}) => {
    expect(listConflicts(other, merged).filter(conflict => !conflict.isIncomingPreferred)).toEqual([]);
  }));

it('gives both phones the same points after an exchange in both directions', () =>
  assertProperty(({merged, other}) => {
    const listPointIds = ({points}) => points.map(point => point.id).sort();

    expect(listPointIds(importWithAnswer(other, merged, 'stored'))).toEqual(listPointIds(merged));
  }));
