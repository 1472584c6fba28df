import type { RegionalPreferences } from '../../../adapters/localization';
import {
  BackupFileError,
  type BackupFileErrorCause,
  type InvalidValueCause,
} from '../../../domain/backup/backup-file-error';
import type { ListName } from '../../../domain/backup/user-data';
import { formatTime } from '../../shared/time-format';

const BYTES_PER_MEGABYTE = 1_000_000;

const RECORD_NAMES: Record<ListName, string> = {
  customPrayers: 'prayer',
  favourites: 'favourite',
  schedules: 'prayer time',
  sessions: 'history entry',
};

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}

/** Quotes the field as the file spells it, so that the user can find it there. */
function describeInvalidValue({ record, fieldPath, receivedValue }: InvalidValueCause): string {
  const location = record ? `${RECORD_NAMES[record.listName]} ${record.index + 1}` : 'the file';
  const field = fieldPath === '' ? 'the content' : `“${fieldPath}”`;
  return receivedValue === null
    ? `In ${location}, ${field} is missing.`
    : `In ${location}, ${field} has a value that the app cannot use: ${receivedValue}.`;
}

function describeCause(cause: BackupFileErrorCause, preferences: RegionalPreferences): string {
  switch (cause.kind) {
    case 'unreadable':
      return 'It could not be read. If it is a backup kept in a cloud drive, download it to this phone first.';
    case 'empty':
      return 'It is empty.';
    case 'truncated':
      return 'It is cut short or damaged. It may not have finished copying.';
    case 'foreign':
      return 'It is not a backup or export from Verse Prayer.';
    case 'tooLarge':
      return `It is larger than the ${formatMegabytes(cause.maxByteCount)} that the app can restore.`;
    case 'newerVersion':
      return 'It was made by a newer version of Verse Prayer. Update the app, then try again.';
    case 'tooManySchedules':
      return `It holds ${cause.scheduleCount} prayer times, and the app can keep ${cause.maxScheduleCount}.`;
    case 'duplicateId':
      return `It lists the same ${RECORD_NAMES[cause.listName]} twice.`;
    case 'duplicateTime':
      return `It has two prayer times at ${formatTime(cause, preferences)}.`;
    case 'invalidValue':
      return describeInvalidValue(cause);
  }
}

/** States in the user's words why `pickBackupFile` rejected with `error`. */
export function describeFileError(error: Error, preferences: RegionalPreferences): string {
  return describeCause(
    error instanceof BackupFileError ? error.cause : { kind: 'unreadable' },
    preferences,
  );
}
