import { randomUUID } from 'node:crypto';

import { createDependencies } from '../src/services/dependencies';
import { createFakeAdapters } from './fakes/fake-adapters';
import { FakeDatabaseStorage } from './fakes/fake-database-storage';
import { FakeTimePicker } from './fakes/fake-time-picker';

/** Creates a fresh install: real SQL on the fallback verses, with every device capability faked. */
export function createTestDependencies(databaseStorage = new FakeDatabaseStorage()) {
  return createDependencies({
    ...createFakeAdapters(),
    createId: (): string => randomUUID(),
    databaseStorage,
    TimePicker: FakeTimePicker,
  });
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
