import { createTestDependencies } from '../../test/test-dependencies';
import { listSessionLines } from './session-lines';

test('returns the snapshot when the library has other words for the passage', async () => {
  const session = { textRef: { kind: 'library', id: 'PSA-118-24' }, textSnapshot: 'Older\nwords' };

  expect(await listSessionLines(createTestDependencies(), session)).toEqual([
    { style: 'prose', text: 'Older' },
    { style: 'prose', text: 'words' },
  ]);
});
