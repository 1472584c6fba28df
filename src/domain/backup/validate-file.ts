import * as v from 'valibot';

import { MAX_SCHEDULE_COUNT } from '../scheduling/schedule';
import { BackupFileError, type InvalidValueCause } from './backup-file-error';
import { BACKUP_FILE_VERSION, backupFileSchema, type ValidatedFile } from './backup-file-schema';
import { LIST_NAMES, type ListName } from './user-data';

const MAX_RECEIVED_VALUE_LENGTH = 40;

/** One list name is not enough: the files of other apps also have `sessions` or `favourites`. */
function hasBackupLists(json: unknown): json is object {
  if (typeof json !== 'object' || json === null) return false;
  return LIST_NAMES.filter((name) => name in json).length > 1;
}

function checkFormat(json: unknown): void {
  if (!hasBackupLists(json)) throw new BackupFileError({ kind: 'foreign' });
  if ('version' in json && typeof json.version === 'number' && json.version > BACKUP_FILE_VERSION) {
    throw new BackupFileError({ kind: 'newerVersion', version: json.version });
  }
}

function formatReceivedValue(value: unknown): string | null {
  if (value === undefined) return null;
  if (Array.isArray(value)) return value.length === 0 ? '[]' : '[…]';
  if (typeof value === 'object' && value !== null) return '{…}';
  if (typeof value !== 'string') return String(value);
  const ellipsis = value.length > MAX_RECEIVED_VALUE_LENGTH ? '…' : '';
  return JSON.stringify(value.slice(0, MAX_RECEIVED_VALUE_LENGTH) + ellipsis);
}

function describeIssue({ path }: v.BaseIssue<unknown>): InvalidValueCause {
  const keys = path?.map((item) => item.key) ?? [];
  const listName = LIST_NAMES.find((name) => name === keys[0]);
  const record = listName && typeof keys[1] === 'number' ? { listName, index: keys[1] } : null;

  return {
    kind: 'invalidValue',
    record,
    fieldPath: (record ? keys.slice(2) : keys).join('.'),
    receivedValue: formatReceivedValue(path?.at(-1)?.value),
  };
}

function findDuplicate<Item>(items: Item[], getKey: (item: Item) => string): Item | undefined {
  const keys = new Set<string>();
  for (const item of items) {
    const key = getKey(item);
    if (keys.has(key)) return item;
    keys.add(key);
  }
  return undefined;
}

function checkUniqueIds({ customPrayers, favourites, schedules, sessions }: ValidatedFile): void {
  const idLists: [ListName, string[]][] = [
    ['customPrayers', customPrayers.map(({ id }) => id)],
    ['favourites', favourites.map(({ textRef }) => `${textRef.kind}/${textRef.id}`)],
    ['schedules', schedules.map(({ id }) => id)],
    ['sessions', sessions.map(({ id }) => id)],
    ['sessions', sessions.flatMap(({ occurrenceKey }) => occurrenceKey ?? [])],
  ];

  for (const [listName, ids] of idLists) {
    const id = findDuplicate(ids, String);
    if (id !== undefined) throw new BackupFileError({ kind: 'duplicateId', listName, id });
  }
}

function checkScheduleLimits({ schedules }: ValidatedFile): void {
  if (schedules.length > MAX_SCHEDULE_COUNT) {
    throw new BackupFileError({
      kind: 'tooManySchedules',
      scheduleCount: schedules.length,
      maxScheduleCount: MAX_SCHEDULE_COUNT,
    });
  }

  const duplicate = findDuplicate(schedules, ({ hour, minute }) => `${hour}:${minute}`);
  if (duplicate) {
    const { hour, minute } = duplicate;
    throw new BackupFileError({ kind: 'duplicateTime', hour, minute });
  }
}

/** Throws a `BackupFileError` for the first rule that `json` breaks. */
export function validateFile(json: unknown): ValidatedFile {
  checkFormat(json);

  const result = v.safeParse(backupFileSchema, json, { abortEarly: true });
  if (!result.success) throw new BackupFileError(describeIssue(result.issues[0]));

  checkUniqueIds(result.output);
  checkScheduleLimits(result.output);
  return result.output;
}
