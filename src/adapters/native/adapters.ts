import { randomUUID } from 'expo-crypto';

import type { Adapters } from '../adapters';
import { appWindow } from './app-window';
import { backButton } from './back-button';
import { backupStorage } from './backup-storage';
import { clock } from './clock';
import { databaseStorage } from './database-storage';
import { fileTransfer } from './file-transfer';
import { haptics } from './haptics';
import { keyguard } from './keyguard';
import { localization } from './localization';
import { createNotificationScheduler } from './notification-scheduler';
import { screenReader } from './screen-reader';
import { createSpeechRecognizer } from './speech-recognizer';
import { createSpeechSynthesizer } from './speech-synthesizer';
import { systemSettings } from './system-settings';
import { textSharing } from './text-sharing';
import { NativeTimePicker } from './time-picker';
import { wakeLock } from './wake-lock';

export function createNativeAdapters(): Adapters {
  return {
    appWindow,
    backButton,
    backupStorage,
    clock,
    createId: randomUUID,
    databaseStorage,
    fileTransfer,
    haptics,
    keyguard,
    localization,
    notificationScheduler: createNotificationScheduler(),
    screenReader,
    speechRecognizer: createSpeechRecognizer(),
    speechSynthesizer: createSpeechSynthesizer(),
    systemSettings,
    textSharing,
    TimePicker: NativeTimePicker,
    wakeLock,
  };
}
