import * as fc from 'fast-check';
import { DateTime } from 'luxon';

import { normalizeUserText } from '../src/domain/prayers/custom-prayer';
import { ALL_WEEKDAYS, MAX_SCHEDULE_COUNT } from '../src/domain/scheduling/schedule';
import {
  formatLocalDate,
  formatLocalTimestamp,
  formatUtcTimestamp,
} from '../src/domain/timestamps';
import { FakeClock } from './fakes/fake-clock';

const ZONES = ['Europe/London', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
const SPECIAL_FRAGMENTS = [
  '"',
  '\\',
  "'); DROP TABLE sessions; --",
  '?',
  '"sessions": []',
  '\t',
  '\uFEFF',
  '\uFFFD',
];

const time = fc
  .tuple(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) }), fc.constantFrom(...ZONES))
  .map(([milliseconds, zone]) => DateTime.fromMillis(milliseconds, { zone }));
const utcTimestamp = time.map(formatUtcTimestamp);
const localTimestamp = time.map(formatLocalTimestamp);

const fragment = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 10 }),
  fc.constantFrom(...SPECIAL_FRAGMENTS),
);
const line = fragment.map((text) => normalizeUserText(`a${text}z`).replaceAll('\n', ' '));
const body = fc.array(line, { minLength: 1 }).map((lines) => lines.join('\n'));
const locale = fc.constantFrom('en-US', 'es-419', 'cmn-Hans-CN', 'hi-IN');

const passageRef = fc.record({
  kind: fc.constant('library'),
  id: fc.constantFrom('PSA-118-24', 'JHN-3-16', 'PSA-23-1-6', 'TOB-4-15'),
});
const rotationRef = fc.constantFrom(
  { kind: 'rotate', id: null },
  { kind: 'rotate', id: null, collectionTag: 'morning' },
  { kind: 'rotate', id: null, collectionTag: 'unknown' },
);

function createPrayerRef(id: string) {
  return { kind: 'custom', id };
}

const customPrayer = fc.record({
  id: fc.uuid(),
  title: line,
  body,
  locale,
  createdAt: utcTimestamp,
  updatedAt: utcTimestamp,
});

const snapshot = { titleSnapshot: line, textSnapshot: body, localeSnapshot: fc.option(locale) };
const noCompletion = { completedAt: fc.constant(null), method: fc.constant(null) };
const sessionIdentity = {
  id: fc.uuid(),
  scheduleId: fc.option(fc.uuid()),
  occurrenceKey: fc.option(fc.noBias(fc.uuid())),
  textRef: fc.oneof(passageRef, rotationRef, fc.uuid().map(createPrayerRef)),
  rotationKind: fc.constantFrom(null, 'favourites', 'collection'),
  localDate: time.map(formatLocalDate),
  scheduledFor: fc.option(localTimestamp),
  openedAt: localTimestamp,
};

const session = fc.oneof(
  fc.record({
    ...sessionIdentity,
    ...snapshot,
    state: fc.constant('completed'),
    completedAt: localTimestamp,
    method: fc.constantFrom('voice', 'affirm'),
  }),
  fc.record({
    ...sessionIdentity,
    ...snapshot,
    ...noCompletion,
    state: fc.constant('open'),
    // An older session would become missed, with or without a restore.
    openedAt: fc.constant(formatLocalTimestamp(new FakeClock().getCurrentTime())),
  }),
  fc.record({ ...sessionIdentity, ...snapshot, ...noCompletion, state: fc.constant('skipped') }),
  fc.record({
    ...sessionIdentity,
    ...noCompletion,
    state: fc.constant('missed'),
    titleSnapshot: fc.constant(''),
    textSnapshot: fc.constant(''),
    localeSnapshot: fc.constant(null),
  }),
);

const settings = fc.record({
  locale,
  strictness: fc.constantFrom('relaxed', 'standard'),
  ttsRate: fc.constantFrom(0.75, 1, 1.25),
  rotateIndex: fc.nat(),
  appearance: fc.constantFrom('system', 'light', 'dark'),
  prayerTextSize: fc.constantFrom('small', 'standard', 'large', 'largest'),
});

/** Generates the data that the app can store. */
export const userDataArbitrary = fc
  .uniqueArray(customPrayer, { selector: ({ id }) => id })
  .chain((customPrayers) => {
    const prayerRefs = customPrayers.map(({ id }) => fc.constant(createPrayerRef(id)));
    const textRef = fc.oneof(passageRef, ...prayerRefs);
    const schedule = fc.record({
      id: fc.noBias(fc.uuid()),
      name: fc.oneof(fc.constant(''), line),
      hour: fc.nat(23),
      minute: fc.nat(59),
      weekdays: fc.subarray([...ALL_WEEKDAYS], { minLength: 1 }),
      textRef: fc.oneof(textRef, rotationRef),
      enabled: fc.boolean(),
      sound: fc.constantFrom('bell', 'silent'),
      collectionIndex: fc.nat(),
      activeSince: utcTimestamp,
    });

    return fc.record({
      customPrayers: fc.constant(customPrayers),
      favourites: fc.uniqueArray(fc.record({ textRef, addedAt: utcTimestamp }), {
        selector: (favourite) => favourite.textRef.id,
      }),
      schedules: fc.uniqueArray(schedule, {
        maxLength: MAX_SCHEDULE_COUNT,
        selector: ({ hour, minute }) => `${hour}:${minute}`,
      }),
      sessions: fc.uniqueArray(session, { selector: ({ id }) => id }),
      settings,
    });
  });
