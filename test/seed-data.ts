const CREATION_TIMESTAMP = '2027-01-01T12:00:00.000Z';

/** Records in the export format. Each needs only the fields that its test depends on. */
export interface SeedData {
  customPrayers?: object[];
  favourites?: object[];
  schedules?: object[];
  sessions?: { completedAt: string }[];
  settings?: object;
}

/** Returns an export file of `seedData`. The default ids are `prayer-1`, `schedule-1` and so on. */
export function createBackupText({
  customPrayers = [],
  favourites = [],
  schedules = [],
  sessions = [],
  settings = {},
}: SeedData): string {
  return JSON.stringify({
    version: 1,
    exportedAt: CREATION_TIMESTAMP,
    customPrayers: customPrayers.map((prayer, index) => ({
      id: `prayer-${index + 1}`,
      title: 'For my family',
      body: 'Lord, keep those I love in Your care today.',
      createdAt: CREATION_TIMESTAMP,
      updatedAt: CREATION_TIMESTAMP,
      ...prayer,
    })),
    favourites: favourites.map((favourite) => ({ addedAt: CREATION_TIMESTAMP, ...favourite })),
    schedules: schedules.map((schedule, index) => ({
      id: `schedule-${index + 1}`,
      hour: 7,
      minute: 0,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      textRef: { kind: 'library', id: 'PSA-118-24' },
      enabled: true,
      notificationIds: [],
      ...schedule,
    })),
    sessions: sessions.map((session, index) => ({
      id: `session-${index + 1}`,
      scheduleId: null,
      textRef: { kind: 'library', id: 'PSA-118-24' },
      textSnapshot: 'This is the day that the LORD has made;\nwe will rejoice and be glad in it.',
      scheduledFor: null,
      openedAt: session.completedAt,
      state: 'completed',
      method: 'voice',
      ...session,
    })),
    settings: { locale: 'en-US', strictness: 'standard', ttsRate: 1, rotateIndex: 0, ...settings },
  });
}
