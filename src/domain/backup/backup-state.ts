import * as v from 'valibot';

const backupDirectorySchema = v.object({
  uri: v.string(),
  /** Null when the storage provider exposes no readable name. */
  name: v.nullable(v.string()),
  /** The Base64 security-scoped bookmark on iOS; null on Android, where `uri` carries the access. */
  bookmark: v.nullable(v.string()),
});

const backupFailureSchema = v.object({
  kind: v.picklist(['writeFailed', 'accessLost', 'tooLarge']),
  failedAt: v.string(),
  /** The data revision that could not be written. */
  revision: v.number(),
});

/** The device settings of automatic backup. Timestamps are in UTC. */
export const backupStateSchema = v.object({
  backupEnabled: v.optional(v.boolean(), false),
  backupDirectory: v.optional(v.nullable(backupDirectorySchema), null),
  lastBackupAt: v.optional(v.nullable(v.string()), null),
  /** The data revision in the last verified file. */
  lastBackupRevision: v.optional(v.nullable(v.number()), null),
  backupFailure: v.optional(v.nullable(backupFailureSchema), null),
  hasOfferedBackup: v.optional(v.boolean(), false),
});

export type BackupDirectory = v.InferOutput<typeof backupDirectorySchema>;
export type BackupFailureKind = v.InferOutput<typeof backupFailureSchema>['kind'];
export type BackupState = v.InferOutput<typeof backupStateSchema>;
