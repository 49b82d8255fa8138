import {firstValueFrom} from 'rxjs';

import {createTestServices, relaunchServices, waitForWrites} from '../../../test/createTestServices';
import {
  buildEntry,
  buildPoint,
  EVENT,
  GAME,
  getItemId,
  LAYOUT,
  listBunkerNames,
  prepareEvent,
  SECOND_GAME,
} from '../../../test/scoutingBuilders';
import {StorageFullError} from '../../database/StorageFullError';
import {loadBoardData} from './loadBoardData';
import {ScoutBoardStore} from './ScoutBoardStore';

const WON_ENTRY = buildEntry(['Home', 'God'], {result: 'won'});

function createServices(points = []) {
  return createTestServices({records: prepareEvent(points)});
}

async function openBoard(services, pointId = null) {
  const board = new ScoutBoardStore(services, await loadBoardData(services, {gameId: GAME.id, pointId}));
  board.startAutosave();
  return board;
}

async function saveEntry(board, entry = WON_ENTRY) {
  board.editor.setEntry(entry);
  return board.savePoint();
}

async function listPoints(services) {
  return (await services.pointRepository.findGameData(GAME.id)).points;
}

async function listDrafts(services) {
  await waitForWrites(services);
  return firstValueFrom(services.pointDraftRepository.observeDrafts());
}

describe('saving', () => {
  it('stores the entry with its marks', async () => {
    const services = await createServices();

    await saveEntry(await openBoard(services));

    expect(await listPoints(services)).toMatchObject([{number: 1, ...WON_ENTRY}]);
  });

  it('stores nothing without a result', async () => {
    const services = await createServices();

    await saveEntry(await openBoard(services), buildEntry(['Home']));

    expect(await listPoints(services)).toEqual([]);
  });

  it('numbers the points 1, 3 and 4 after point 2 is deleted and one is added', async () => {
    const services = await createServices([buildPoint(1), buildPoint(2), buildPoint(3)]);

    await services.pointRepository.deletePoint(buildPoint(2));
    await saveEntry(await openBoard(services));

    expect((await listPoints(services)).map(point => point.number)).toEqual([1, 3, 4]);
  });

  it('replaces a reopened point', async () => {
    const services = await createServices([buildPoint(1, {result: 'lost'})]);

    await saveEntry(await openBoard(services, buildPoint(1).id));

    expect(await listPoints(services)).toMatchObject([{...WON_ENTRY, number: 1, createdAt: 1}]);
  });

  it('stores one point when the save is repeated', async () => {
    const services = await createServices();
    const board = await openBoard(services);

    await saveEntry(board);
    await board.savePoint();

    expect(await listPoints(services)).toHaveLength(1);
  });

  it('stores one point when Retry is pressed during a second save', async () => {
    const services = await createServices();
    const board = await openBoard(services);
    const owner = {};
    const attemptSave = () => services.saveStore.attemptSave(owner, () => board.savePoint());
    board.editor.setEntry(WON_ENTRY);
    await waitForWrites(services);
    await services.storage.setFull(true);
    await attemptSave();
    await services.storage.setFull(false);

    await Promise.all([attemptSave(), services.saveStore.retryFailures()]);

    expect((await listPoints(services)).map(point => point.number)).toEqual([1]);
  });

  it('increases updatedAt when only the marks of a reopened point change', async () => {
    const services = await createServices([buildPoint(1, {result: WON_ENTRY.result})]);

    await saveEntry(await openBoard(services, buildPoint(1).id));

    expect(await listPoints(services)).toMatchObject([{updatedAt: services.clock.getWallTimeMs()}]);
  });

  it('keeps updatedAt when a reopened point is saved without an edit', async () => {
    const services = await createServices([buildPoint(1)]);
    const board = await openBoard(services, buildPoint(1).id);

    await board.savePoint();

    expect(await listPoints(services)).toMatchObject([{updatedAt: 1}]);
  });

  it('keeps the entry when the disk is full', async () => {
    const services = await createServices();
    const board = await openBoard(services);
    await services.storage.setFull(true);

    await expect(saveEntry(board)).rejects.toThrow(StorageFullError);

    expect(board.editor.entry).toEqual(WON_ENTRY);
  });
});

describe('the next point', () => {
  it('starts empty at the opposite end', async () => {
    const board = await openBoard(await createServices());

    await saveEntry(board);
    await board.openNextPoint(GAME.id);

    expect(board.editor.entry).toEqual({side: 'right', result: null, players: [], lanes: []});
  });

  it('follows the last point after an earlier one is edited', async () => {
    const services = await createServices([buildPoint(1, {side: 'right'}), buildPoint(2, {side: 'right'})]);
    const board = await openBoard(services, buildPoint(1).id);

    await saveEntry(board);
    await board.openNextPoint(GAME.id);

    expect([board.data.pointNumber, board.editor.entry.side]).toEqual([3, 'left']);
  });

  it('repeats the previous positions from the current end, without their lanes', async () => {
    const lanes = [{slot: 1, targetId: getItemId('Can (far)'), outcome: 'kill'}];
    const board = await openBoard(await createServices([buildPoint(1, {bunkerNames: ['God'], lanes})]));

    board.editor.repeatBreakout(board.data.previousPoint);

    expect(board.editor.entry).toMatchObject({
      side: 'right',
      players: [{bunkerId: getItemId('God (far)')}],
      lanes: [],
    });
  });

  it("takes the previous positions from the team's other game when this one has none", async () => {
    const points = [
      buildPoint(1, {bunkerNames: []}),
      buildPoint(1, {gameId: SECOND_GAME.id, bunkerNames: ['Can']}),
    ];

    const board = await openBoard(await createServices(points));

    expect(listBunkerNames(board.data.previousPoint)).toEqual(['Can']);
  });
});

describe('drafts', () => {
  it('restores an unsaved point after process death', async () => {
    const services = await createServices();
    (await openBoard(services)).editor.setEntry(WON_ENTRY);

    const board = await openBoard(await relaunchServices(services));

    expect(board.editor.entry).toEqual(WON_ENTRY);
  });

  it('restores an unsaved point after a switch to another game and back', async () => {
    const board = await openBoard(await createServices());
    board.editor.setEntry(WON_ENTRY);

    await board.openNextPoint(SECOND_GAME.id);
    await board.openNextPoint(GAME.id);

    expect(board.editor.entry).toEqual(WON_ENTRY);
  });

  it('leaves none after a save and the step to the next point', async () => {
    const services = await createServices();
    const board = await openBoard(services);

    await saveEntry(board);
    await board.openNextPoint(GAME.id);

    expect(await listDrafts(services)).toEqual([]);
  });

  it('leaves none when every edit is undone', async () => {
    const services = await createServices();
    const {editor} = await openBoard(services);

    editor.setEntry(WON_ENTRY);
    editor.undoChange();

    expect(await listDrafts(services)).toEqual([]);
  });

  it('starts the next point empty after an edit during the save', async () => {
    const board = await openBoard(await createServices());

    const pendingSave = saveEntry(board);
    board.editor.setEntry({...WON_ENTRY, result: 'lost'});
    await pendingSave;
    await board.openNextPoint(GAME.id);

    expect(board.editor.entry.players).toEqual([]);
  });

  it('drops the reference to a bunker that the layout no longer has', async () => {
    const services = await createServices();
    (await openBoard(services)).editor.setEntry(buildEntry(['God']));

    await services.eventRepository.saveEvent({...EVENT, layout: {...LAYOUT, bunkers: []}});

    expect((await openBoard(services)).editor.entry.players).toMatchObject([{slot: 1, bunkerId: null}]);
  });
});
