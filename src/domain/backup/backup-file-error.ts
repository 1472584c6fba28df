import type { ListName } from './user-data';

export type BackupFileErrorCause =
  | { kind: 'unreadable' }
  | { kind: 'empty' }
  | { kind: 'truncated' }
  | { kind: 'foreign' }
  | { kind: 'tooLarge'; maxByteCount: number }
  | { kind: 'newerVersion'; version: number }
  | { kind: 'tooManySchedules'; scheduleCount: number; maxScheduleCount: number }
  | { kind: 'duplicateId'; listName: ListName; id: string }
  | { kind: 'duplicateTime'; hour: number; minute: number }
  | InvalidValueCause;

export interface InvalidValueCause {
  kind: 'invalidValue';
  /** Null for a setting or a top-level field. */
  record: { listName: ListName; index: number } | null;
  /** Such as `hour`, `textRef.id` or `settings.ttsRate`; empty when the whole record is invalid. */
  fieldPath: string;
  /** The start of the value as JSON; null when the field is absent. */
  receivedValue: string | null;
}

function formatInvalidValue({ record, fieldPath, receivedValue }: InvalidValueCause): string {
  const recordPath = record && `${record.listName}[${record.index}]`;
  const path = [recordPath, fieldPath].filter(Boolean).join('.');
  return receivedValue === null
    ? `${path} is missing`
    : `${path} is invalid or out of range, received ${receivedValue}`;
}

function formatMessage(cause: BackupFileErrorCause): string {
  switch (cause.kind) {
    case 'unreadable':
      return 'The picked file could not be read as text';
    case 'empty':
      return 'fileText is empty';
    case 'truncated':
      return 'fileText is truncated or malformed JSON';
    case 'foreign':
      return 'fileText is not a Verse Prayer backup';
    case 'tooLarge':
      return `fileText is too large: the size limit is ${cause.maxByteCount} bytes`;
    case 'newerVersion':
      return `version ${cause.version} is newer than this app supports`;
    case 'tooManySchedules':
      return `schedules must have at most ${cause.maxScheduleCount} items, received ${cause.scheduleCount}`;
    case 'duplicateId':
      return `${cause.listName} has a duplicate id: ${cause.id}`;
    case 'duplicateTime':
      return `schedules has a duplicate time: hour ${cause.hour}, minute ${cause.minute}`;
    case 'invalidValue':
      return formatInvalidValue(cause);
  }
}

/** A file that cannot be restored or written. A screen maps `cause` to the user's words. */
export class BackupFileError extends Error {
  override readonly name = 'BackupFileError';
  override readonly cause: BackupFileErrorCause;

  constructor(cause: BackupFileErrorCause) {
    super(formatMessage(cause));
    this.cause = cause;
  }
}
