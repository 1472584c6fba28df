import type { SqlExecutor } from '../adapters/sql-database';
import type { BackupRecord } from '../domain/backup/backup-retention';

type BackupRecordRow = { file_id: string; local_date: string; is_verified: number };

/** Returns the records in write order. */
export async function listBackupRecords(executor: SqlExecutor): Promise<BackupRecord[]> {
  const rows = await executor.execute<BackupRecordRow>(
    'SELECT * FROM backup_records ORDER BY row_id',
  );
  return rows.map((row) => ({
    fileId: row.file_id,
    localDate: row.local_date,
    isVerified: row.is_verified === 1,
  }));
}

export async function saveBackupRecord(executor: SqlExecutor, record: BackupRecord): Promise<void> {
  await executor.execute(
    'INSERT OR REPLACE INTO backup_records (file_id, local_date, is_verified) VALUES (?, ?, ?)',
    [record.fileId, record.localDate, Number(record.isVerified)],
  );
}

export async function deleteBackupRecord(executor: SqlExecutor, fileId: string): Promise<void> {
  await executor.execute('DELETE FROM backup_records WHERE file_id = ?', [fileId]);
}

export async function clearBackupRecords(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM backup_records');
}
