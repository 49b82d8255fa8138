import {screen, waitFor} from '@testing-library/react-native';

import {prepareEventRecords} from '../../../dev/datasets/scoutingRecords';
import {buildEvent, buildGame, buildPoint, buildTeam} from '../../../test/backupBuilders';
import {pressControl, renderApp, typeText} from '../../../test/renderApp';

async function openBackupScreen() {
  const records = prepareEventRecords({
    event: buildEvent(),
    teams: [buildTeam()],
    games: [buildGame()],
    points: [buildPoint('point')],
  });
  const app = await renderApp({records});
  await pressControl('Settings');
  await pressControl('Backups and data');
  await screen.findByLabelText('Scouted points, 1');
  return app;
}

async function typeConfirmation(text) {
  await pressControl('Delete all data');
  await typeText('Type DELETE to confirm', text);
}

it('shares the picked event as a file', async () => {
  const {fileSharer} = await openBackupScreen();

  await pressControl('Share an event');
  await pressControl('Share Spring Open');

  await waitFor(() =>
    expect(fileSharer.shareJson).toHaveBeenCalledWith(
      expect.stringMatching(/^paintball-event-spring-open-/),
      expect.stringContaining('Northside'),
    ),
  );
});

it('offers a retry when the file cannot be written', async () => {
  const {fileSharer} = await openBackupScreen();
  fileSharer.shareJson.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('Back up everything');
  await pressControl('Try again');

  await waitFor(() => expect(fileSharer.shareJson).toHaveBeenCalledTimes(2));
});

it('disables the deletion until the whole word is typed', async () => {
  await openBackupScreen();

  await typeConfirmation('DELET');

  expect(screen.getByRole('button', {name: 'Delete everything'})).toBeDisabled();
});

it('accepts the word in any letter case, with a trailing space', async () => {
  await openBackupScreen();

  await typeConfirmation('Delete ');
  await pressControl('Delete everything');

  expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
});

it('reports a full disk during the deletion', async () => {
  const {storage} = await openBackupScreen();
  await storage.setFull(true);

  await typeConfirmation('DELETE');
  await pressControl('Delete everything');

  expect(
    await screen.findByText('Storage full — nothing was lost from the current screen'),
  ).toBeOnTheScreen();
});
