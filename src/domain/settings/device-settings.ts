import * as v from 'valibot';

import { backupStateSchema } from '../backup/backup-state';
import { notificationStateSchema } from '../scheduling/notification-state';

/** The settings that belong to this phone. A restore does not take them from the file. */
export const deviceSettingsSchema = v.object({
  hasCompletedWelcome: v.optional(v.boolean(), false),
  /** Whether the user accepted the phone's own speech service, which may use the network. */
  hasSystemSpeechConsent: v.optional(v.boolean(), false),
  ...notificationStateSchema.entries,
  ...backupStateSchema.entries,
});

export type DeviceSettings = v.InferOutput<typeof deviceSettingsSchema>;
