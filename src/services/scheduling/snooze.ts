import { deleteUnansweredSession } from '../../database/session-repository';
import { writeDeviceSettings } from '../../database/settings-repository';
import { createSnooze } from '../../domain/scheduling/notification-state';
import { findDueOccurrence } from '../../domain/scheduling/past-occurrences';
import { reconcileNotifications } from './reconcile-notifications';
import type { SchedulingDependencies } from './scheduling-dependencies';
import { refreshSchedulingState } from './scheduling-state';

/** Postpones the due occurrence, if there is one, by 15 minutes. */
export async function snoozeDuePrompt(dependencies: SchedulingDependencies): Promise<void> {
  const { userDatabase, clock } = dependencies;

  await userDatabase.runTransaction(async (transaction) => {
    const currentTime = clock.getCurrentTime();
    const occurrence = findDueOccurrence(await refreshSchedulingState(transaction, currentTime));
    if (occurrence === null) return;

    // An open session would resume even after a pause, an edit or a later occurrence.
    await deleteUnansweredSession(transaction, occurrence.key);
    await writeDeviceSettings(transaction, { snooze: createSnooze(occurrence.key, currentTime) });
  });
  await reconcileNotifications(dependencies);
}
