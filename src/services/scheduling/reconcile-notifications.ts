import type { NotificationScheduler } from '../../adapters/notification-scheduler';
import { diffNotifications } from '../../domain/scheduling/notification-changes';
import { createTaskQueue, type TaskQueue } from '../../domain/task-queue';
import { listPlannedTriggers } from './planned-triggers';
import type { SchedulingDependencies } from './scheduling-dependencies';
import { getSchedulingState } from './scheduling-state';

interface Reconciler {
  enqueueTask: TaskQueue;
  /**
   * The zone and permissions under which this process created every pending trigger, or null. The
   * system's list does not prove that an alarm exists, is exact, or was resolved in this zone.
   */
  triggerEnvironment: string | null;
  hasFailure: boolean;
}

const reconcilers = new WeakMap<NotificationScheduler, Reconciler>();

function getReconciler({ notificationScheduler }: SchedulingDependencies): Reconciler {
  const reconciler = reconcilers.get(notificationScheduler) ?? {
    enqueueTask: createTaskQueue(),
    triggerEnvironment: null,
    hasFailure: false,
  };
  reconcilers.set(notificationScheduler, reconciler);
  return reconciler;
}

function hasSucceeded(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

/** Attempts every change, and returns whether all of them succeeded. */
async function applyPlan(
  dependencies: SchedulingDependencies,
  reconciler: Reconciler,
): Promise<boolean> {
  const { notificationScheduler, clock } = dependencies;

  // The system is read before the clock, so that a delivery in between is not taken for obsolete.
  const permissions = await notificationScheduler.getPermissions();
  const pendingTriggers = await notificationScheduler.listTriggers();
  const displayedIds = await notificationScheduler.listDisplayedIds();
  const state = await getSchedulingState(dependencies);

  const plannedTriggers = await listPlannedTriggers(dependencies, state);
  const { obsoleteTriggerIds, obsoleteDisplayedIds, missingTriggers } = diffNotifications(
    state,
    plannedTriggers,
    { pendingTriggers, displayedIds },
  );
  const environment = JSON.stringify([state.currentTime.zoneName, permissions]);
  const newTriggers =
    environment === reconciler.triggerEnvironment ? missingTriggers : plannedTriggers;

  // Cancelling first keeps the pending count within the limit of iOS.
  const results = [
    await hasSucceeded(notificationScheduler.cancelTriggers(obsoleteTriggerIds)),
    await hasSucceeded(notificationScheduler.cancelDisplayedNotifications(obsoleteDisplayedIds)),
  ];
  // Soonest first, in case the system ends a background process part of the way through.
  for (const trigger of newTriggers) {
    // A timestamp can pass after the plan is derived, and the scheduler rejects a past one.
    if (trigger.timestamp <= clock.getCurrentTime().toMillis()) continue;
    results.push(await hasSucceeded(notificationScheduler.createTrigger(trigger)));
  }

  const isApplied = !results.includes(false);
  reconciler.triggerEnvironment = isApplied ? environment : null;
  return isApplied;
}

/**
 * Makes the system's triggers equal to the plan. Calls run one at a time. It never rejects, because
 * the change that prompted it is already saved: `hasReconciliationFailure` reports the outcome.
 */
export function reconcileNotifications(
  dependencies: SchedulingDependencies,
  { recreatesTriggers = false }: { recreatesTriggers?: boolean } = {},
): Promise<void> {
  const reconciler = getReconciler(dependencies);

  return reconciler.enqueueTask(async () => {
    if (recreatesTriggers) reconciler.triggerEnvironment = null;
    const isApplied = await applyPlan(dependencies, reconciler).catch(() => false);
    reconciler.hasFailure = !isApplied;
  });
}

/** Waits for the reconciliations in progress, and returns whether the last one failed. */
export function hasReconciliationFailure(dependencies: SchedulingDependencies): Promise<boolean> {
  const reconciler = getReconciler(dependencies);
  return reconciler.enqueueTask(async () => reconciler.hasFailure);
}

/** Waits for the reconciliations in progress, so that none recreates a cancelled trigger. */
export function cancelAllNotifications(dependencies: SchedulingDependencies): Promise<void> {
  return getReconciler(dependencies).enqueueTask(() =>
    dependencies.notificationScheduler.cancelAllNotifications(),
  );
}
