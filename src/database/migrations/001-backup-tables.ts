export const BACKUP_TABLES: readonly string[] = [];
