import { createTestDependencies } from '../../test/test-dependencies';
import { findPromptText } from './prompt';
import { openSnapshotSession } from './scheduling/pray-now';

test('gives a custom prayer whose snapshot has no locale the locale in the settings', async () => {
  const dependencies = createTestDependencies();
  const session = await openSnapshotSession(dependencies, {
    textRef: { kind: 'custom', id: 'deleted-prayer' },
    titleSnapshot: 'For Jennifer',
    textSnapshot: 'Lord, heal Jennifer.',
    localeSnapshot: null,
  });

  const text = await findPromptText(dependencies, session.id);

  expect(text).toMatchObject({ locale: 'en-US', isPrivate: true });
});
