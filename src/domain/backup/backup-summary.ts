import type { BackupFile } from './backup-file';

export interface BackupSummary {
  /** UTC timestamp. */
  exportedAt: string;
  prayerCount: number;
  favouriteCount: number;
  scheduleCount: number;
  /** The dates of the completed sessions, or null. The app never shows a count of them. */
  historyRange: { firstDate: string; lastDate: string } | null;
}

export function summarizeBackupFile(file: BackupFile): BackupSummary {
  const completedDates = file.sessions
    .filter(({ state }) => state === 'completed')
    .map(({ localDate }) => localDate)
    .sort();
  const firstDate = completedDates.at(0);
  const lastDate = completedDates.at(-1);

  return {
    exportedAt: file.exportedAt,
    prayerCount: file.customPrayers.length,
    favouriteCount: file.favourites.length,
    scheduleCount: file.schedules.length,
    historyRange: firstDate && lastDate ? { firstDate, lastDate } : null,
  };
}
