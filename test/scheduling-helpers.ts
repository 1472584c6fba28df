import { DateTime } from 'luxon';

import { insertCustomPrayers } from '../src/database/custom-prayer-repository';
import { insertFavourites } from '../src/database/favourite-repository';
import { listSessions } from '../src/database/session-repository';
import type { ScheduleInput } from '../src/domain/scheduling/schedule';
import { openDueSession } from '../src/services/scheduling/due-session';
import { saveSchedule } from '../src/services/scheduling/schedules';
import { completeSession } from '../src/services/scheduling/sessions';
import type { TestDependencies } from './test-dependencies';

const CREATION_TIME = '2027-01-01T00:00:00.000Z';

/** Describes a daily schedule of John 3:16 at `time`, such as `07:00`. */
export function createScheduleInput(
  time: string,
  overrides: Partial<ScheduleInput> = {},
): ScheduleInput {
  return {
    name: '',
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    textRef: { kind: 'library', id: 'JHN-3-16' },
    enabled: true,
    sound: 'bell',
    ...overrides,
  };
}

export function addSchedule(
  dependencies: TestDependencies,
  time: string,
  overrides?: Partial<ScheduleInput>,
) {
  return saveSchedule(dependencies, createScheduleInput(time, overrides));
}

/** Stores the Spanish prayer "Por Ana", and returns its reference. */
export async function addPrayer({ userDatabase }: TestDependencies) {
  const timestamps = { createdAt: CREATION_TIME, updatedAt: CREATION_TIME };
  await insertCustomPrayers(userDatabase, [
    { id: 'prayer', title: 'Por Ana', body: 'Señor,\ncuídala.', locale: 'es-ES', ...timestamps },
  ]);
  return { kind: 'custom', id: 'prayer' } as const;
}

export function addFavouritePassages({ userDatabase }: TestDependencies, passageIds: string[]) {
  return insertFavourites(
    userDatabase,
    passageIds.map((id) => ({ textRef: { kind: 'library', id }, addedAt: CREATION_TIME })),
  );
}

/** Sets the clock to `localTime`, such as `2027-01-08T07:00`, and opens the due session. */
export function openSessionAt(dependencies: TestDependencies, localTime: string) {
  dependencies.clock.setLocalTime(localTime);
  return openDueSession(dependencies);
}

export async function completeSessionAt(dependencies: TestDependencies, localTime: string) {
  const session = await openSessionAt(dependencies, localTime);
  if (session === null) throw new Error(`no session is due at ${localTime}`);
  await completeSession(dependencies, session.id, 'affirm');
  return session;
}

/** Returns each session as its date, its scheduled time and its state: `2027-01-08 07:00 open`. */
export async function describeSessions({ userDatabase }: TestDependencies) {
  const sessions = await listSessions(userDatabase);
  return sessions.map(
    ({ localDate, scheduledFor, state }) =>
      `${localDate} ${scheduledFor?.slice(11, 16) ?? 'unscheduled'} ${state}`,
  );
}

/** Returns the time of each pending trigger in UTC: `2027-01-08T07:00Z`. */
export function listTriggerTimes({ notificationScheduler }: TestDependencies) {
  return notificationScheduler.pendingTriggers.map(({ timestamp }) =>
    DateTime.fromMillis(timestamp, { zone: 'utc' }).toISO({ suppressSeconds: true }),
  );
}
