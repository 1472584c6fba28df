import { createBackupText } from '../../../test/seed-data';
import { createTestDependencies } from '../../../test/test-dependencies';
import { parseBackupFile } from '../../domain/backup/backup-file';
import { hasUserData } from './has-user-data';
import { restoreBackupFile } from './restore';

test.each([
  ['nothing', false, {}],
  ['a prayer', true, { customPrayers: [{}] }],
  ['a favourite', true, { favourites: [{ textRef: { kind: 'library', id: 'PSA-118-24' } }] }],
  ['a schedule', true, { schedules: [{}] }],
  ['a completed session', true, { sessions: [{ completedAt: '2027-01-05T07:00:00Z' }] }],
])('a database with %s returns %s', async (_, expectedResult, seedData) => {
  const dependencies = createTestDependencies();
  await restoreBackupFile(dependencies, parseBackupFile(createBackupText(seedData)));

  expect(await hasUserData(dependencies)).toBe(expectedResult);
});
