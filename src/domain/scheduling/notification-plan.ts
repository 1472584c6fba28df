import { DateTime } from 'luxon';

import { listNextOccurrences, type Occurrence } from './occurrences';
import { findDueOccurrence, isOccurrenceSnoozed } from './past-occurrences';
import type { SchedulingState } from './scheduling-state';

/** iOS keeps 64 pending requests, which leaves room for a snooze and the test reminder. */
const PLANNED_OCCURRENCE_COUNT = 60;

export interface PlannedPrompt {
  occurrence: Occurrence;
  /** The occurrence's own time, or the end of its snooze. */
  promptTime: DateTime;
  isSnoozed: boolean;
}

/** A snooze yields a prompt only if its occurrence will still be due when the snooze ends. */
function findSnoozedPrompt(state: SchedulingState): PlannedPrompt | null {
  const { snooze, currentTime } = state;
  if (snooze === null || !isOccurrenceSnoozed(state, snooze.occurrenceKey)) return null;

  const promptTime = DateTime.fromISO(snooze.snoozedUntil, { zone: currentTime.zone });
  const occurrence = findDueOccurrence({ ...state, currentTime: promptTime });
  return occurrence?.key === snooze.occurrenceKey
    ? { occurrence, promptTime, isSnoozed: true }
    : null;
}

/** Returns the earliest time of a future prompt, or null during a pause that has no end. */
function getPlanStart({ pause, currentTime }: SchedulingState): DateTime | null {
  const nextInstant = currentTime.plus({ milliseconds: 1 });
  if (pause === null) return nextInstant;
  if (pause.pausedUntil === null) return null;
  return DateTime.max(nextInstant, DateTime.fromISO(pause.pausedUntil, { zone: currentTime.zone }));
}

function listFuturePrompts(state: SchedulingState, count: number): PlannedPrompt[] {
  const start = getPlanStart(state);
  if (start === null) return [];

  // After westward travel or a clock change, a future occurrence can have a session already.
  const isUnanswered = (key: string): boolean => {
    const session = state.sessionsByOccurrenceKey.get(key);
    return session === undefined || session.state === 'missed';
  };
  return listNextOccurrences(state.enabledSchedules, start, count, isUnanswered).map(
    (occurrence) => ({
      occurrence,
      promptTime: occurrence.scheduledFor,
      isSnoozed: false,
    }),
  );
}

/** Returns the prompts of the soonest occurrences and of a snooze, in chronological order. */
export function planPrompts(
  state: SchedulingState,
  occurrenceCount = PLANNED_OCCURRENCE_COUNT,
): PlannedPrompt[] {
  const snoozedPrompt = findSnoozedPrompt(state);
  const futurePrompts = listFuturePrompts(state, occurrenceCount);
  if (snoozedPrompt === null) return futurePrompts;

  return futurePrompts
    .filter(({ occurrence }) => occurrence.key !== snoozedPrompt.occurrence.key)
    .concat(snoozedPrompt)
    .sort((first, second) => first.promptTime.toMillis() - second.promptTime.toMillis());
}
