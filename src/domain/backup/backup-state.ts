import * as v from 'valibot';

/** The device settings of automatic backup. Timestamps are in UTC. */
export const backupStateSchema = v.object({
  backupEnabled: v.optional(v.boolean(), false),
  lastBackupAt: v.optional(v.nullable(v.string()), null),
  hasOfferedBackup: v.optional(v.boolean(), false),
});
