import type { DateTime } from 'luxon';

import type { SqlExecutor } from '../../adapters/sql-database';
import { recordMissedSessions } from './missed-sessions';
import { reconcileNotifications } from './reconcile-notifications';
import type { SchedulingDependencies } from './scheduling-dependencies';

/**
 * Runs `change` in a transaction, then updates the triggers. Missed sessions are recorded first,
 * because they cannot be derived from the changed schedules.
 */
export async function applySchedulingChange<Result>(
  dependencies: SchedulingDependencies,
  change: (transaction: SqlExecutor, currentTime: DateTime) => Promise<Result>,
): Promise<Result> {
  const { userDatabase, clock } = dependencies;

  await recordMissedSessions(dependencies);
  const result = await userDatabase.runTransaction((transaction) =>
    change(transaction, clock.getCurrentTime()),
  );
  await reconcileNotifications(dependencies);
  return result;
}
