import type { DateTime } from 'luxon';

import { formatLocalTimestamp } from '../timestamps';

const SUFFIX_LENGTH = 4;

/** Formats `time` as `YYYY-MM-DD-hhmm`, with ASCII digits in every locale. */
function formatFileTimestamp(time: DateTime): string {
  const localMinute = formatLocalTimestamp(time).slice(0, 'YYYY-MM-DDThh:mm'.length);
  return localMinute.replace('T', '-').replace(':', '');
}

export function formatExportFileName(time: DateTime): string {
  return `verse-prayer-export-${formatFileTimestamp(time)}.json`;
}

/** The end of `randomId` distinguishes files of the same minute. */
export function formatBackupFileName(time: DateTime, randomId: string): string {
  return `verse-prayer-backup-${formatFileTimestamp(time)}-${randomId.slice(-SUFFIX_LENGTH)}.json`;
}
