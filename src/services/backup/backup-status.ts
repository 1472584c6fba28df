import { readDeviceSettings } from '../../database/settings-repository';
import { hasCustomPrayer, readDataRevision } from '../../database/user-data-repository';
import type { BackupFailureKind } from '../../domain/backup/backup-state';
import { getNextBackupTime } from '../../domain/backup/backup-timing';
import { formatUtcTimestamp } from '../../domain/timestamps';
import type { Dependencies } from '../dependencies';

/** Timestamps are in UTC. */
export interface BackupStatus {
  isEnabled: boolean;
  /** Null when no directory is chosen or its provider exposes no name. */
  directoryName: string | null;
  lastBackupAt: string | null;
  /** Null when nothing awaits a write. */
  nextBackupAt: string | null;
  isDue: boolean;
  failureKind: BackupFailureKind | null;
}

export async function getBackupStatus({
  clock,
  userDatabase,
}: Pick<Dependencies, 'clock' | 'userDatabase'>): Promise<BackupStatus> {
  const state = await readDeviceSettings(userDatabase);
  const dataRevision = await readDataRevision(userDatabase);
  const currentTime = clock.getCurrentTime();
  const nextBackupTime = getNextBackupTime(state, dataRevision, currentTime);

  return {
    isEnabled: state.backupEnabled,
    directoryName: state.backupDirectory?.name ?? null,
    lastBackupAt: state.lastBackupAt,
    nextBackupAt: nextBackupTime && formatUtcTimestamp(nextBackupTime),
    isDue: nextBackupTime !== null && nextBackupTime <= currentTime,
    failureKind: state.backupFailure?.kind ?? null,
  };
}

/** True from the first saved prayer until the user dismisses the offer or chooses a directory. */
export async function shouldOfferBackup({
  userDatabase,
}: Pick<Dependencies, 'userDatabase'>): Promise<boolean> {
  const { hasOfferedBackup } = await readDeviceSettings(userDatabase);
  return !hasOfferedBackup && hasCustomPrayer(userDatabase);
}
