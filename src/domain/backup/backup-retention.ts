const RETAINED_DAY_COUNT = 7;

/** A file that this installation created in the backup directory. */
export interface BackupRecord {
  fileId: string;
  localDate: string;
  /** False until the file has been read back and compared. */
  isVerified: boolean;
}

/**
 * Returns every record except the newest verified one of each of the last seven days that have one.
 * `records` is in write order, which defines "newest" and "last": the clock may have been wrong.
 */
export function listExpiredRecords(records: readonly BackupRecord[]): BackupRecord[] {
  const retainedRecordsByDate = new Map<string, BackupRecord>();

  for (const record of records.filter(({ isVerified }) => isVerified).reverse()) {
    if (retainedRecordsByDate.size === RETAINED_DAY_COUNT) break;
    if (retainedRecordsByDate.has(record.localDate)) continue;
    retainedRecordsByDate.set(record.localDate, record);
  }

  return records.filter((record) => retainedRecordsByDate.get(record.localDate) !== record);
}
