import {readFile} from 'node:fs/promises';

import type {AppDriver} from './AppDriver';

export async function openBackupScreen(app: AppDriver) {
  await app.tapControl('Settings');
  await app.tapControl('Backups and data');
}

/** Taps a control that shares a file, and returns the download. */
export async function downloadFile(app: AppDriver, controlName: string) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapControl(controlName)]);
  return {fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8')};
}

export async function pickFile(app: AppDriver, text: string, controlName = 'Import a file') {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapControl(controlName)]);
  await chooser.setFiles({name: 'file.json', mimeType: 'application/json', buffer: Buffer.from(text)});
}

export async function deleteAllData(app: AppDriver) {
  await app.tapControl('Delete all data');
  await app.typeText('Type DELETE to confirm', 'delete');
  await app.tapControl('Delete everything');
}

/** Returns the sample's Spring Open from a second scout, who created Northside's 3-point game too and logged points 2-5. */
export async function createSecondScoutFile(app: AppDriver) {
  await app.tapControl('Share an event');
  const file = JSON.parse((await downloadFile(app, 'Share Spring Open')).text);
  const {teams, games, points} = file.data;
  const teamId = teams.find(team => team.name === 'Northside').id;
  const assignNewId = record => ({...record, id: `second-${record.id}`});
  const game = assignNewId(games.find(other => other.teamId === teamId && other.label === 'Prelim 2'));
  file.data.games = [game];
  file.data.points = points.slice(0, 4).map((point, index) => ({
    ...assignNewId(point),
    gameId: game.id,
    number: index + 2,
    players: point.players.map(assignNewId),
    lanes: point.lanes.map(assignNewId),
  }));
  return JSON.stringify(file);
}
