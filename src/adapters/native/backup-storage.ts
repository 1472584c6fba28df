import { Platform } from 'react-native';

import type { BackupStorage } from '../backup-storage';
import { androidBackupStorage } from './android-backup-storage';
import { iosBackupStorage } from './ios-backup-storage';

export const backupStorage: BackupStorage =
  Platform.OS === 'ios' ? iosBackupStorage : androidBackupStorage;
