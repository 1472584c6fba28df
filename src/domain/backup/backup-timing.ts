import { DateTime, type DurationLike } from 'luxon';

import type { BackupState } from './backup-state';

const WRITE_INTERVAL = { hours: 1 };
const RETRY_INTERVAL = { minutes: 5 };

/** A start in the future means that the clock was set back, and must not delay the backup. */
function getIntervalEnd(
  startTimestamp: string | null,
  interval: DurationLike,
  currentTime: DateTime,
): DateTime {
  if (startTimestamp === null) return currentTime;
  const startTime = DateTime.fromISO(startTimestamp, { zone: currentTime.zone });
  return startTime > currentTime ? currentTime : startTime.plus(interval);
}

/**
 * Returns the time of the next automatic write, which is `currentTime` when one is due, or null
 * when none is pending. A failure is retried after the next change or after `RETRY_INTERVAL`.
 */
export function getNextBackupTime(
  state: BackupState,
  dataRevision: number,
  currentTime: DateTime,
): DateTime | null {
  const { backupEnabled, backupFailure, lastBackupAt, lastBackupRevision } = state;
  const isUpToDate = backupFailure === null && lastBackupRevision === dataRevision;
  if (!backupEnabled || isUpToDate) return null;

  const failedAt = backupFailure?.revision === dataRevision ? backupFailure.failedAt : null;
  return DateTime.max(
    currentTime,
    getIntervalEnd(lastBackupAt, WRITE_INTERVAL, currentTime),
    getIntervalEnd(failedAt, RETRY_INTERVAL, currentTime),
  );
}
