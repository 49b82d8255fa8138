import {buildEvent, buildEventData, buildFileText, buildTeam} from '../../../test/backupBuilders';
import {createBackupFileName} from './backupFile';

it.each([
  ['all', 'paintball-backup-2027-03-13.json'],
  ['event', 'paintball-event-lodz-a-b-1-2027-03-13.json'],
])('names a file of kind "%s" %s', (kind, expectedName) => {
  const data = buildEventData({events: [buildEvent({name: 'Łódź "A/B" <1> 🎯'})]});

  expect(createBackupFileName({kind, exportedAt: new Date(2027, 2, 13).getTime(), data})).toBe(expectedName);
});

it('refuses to write a file whose UTF-8 size is over the import limit', () => {
  const data = buildEventData({teams: [buildTeam({name: '球'.repeat(17_000_000)})]});

  expect(() => buildFileText(data)).toThrow('tooLarge');
});
