import type { AppWindow } from './app-window';
import type { BackButton } from './back-button';
import type { BackupStorage } from './backup-storage';
import type { Clock } from './clock';
import type { DatabaseStorage } from './database-storage';
import type { FileTransfer } from './file-transfer';
import type { Haptics } from './haptics';
import type { Keyguard } from './keyguard';
import type { Localization } from './localization';
import type { NotificationScheduler } from './notification-scheduler';
import type { ScreenReader } from './screen-reader';
import type { SpeechRecognizer } from './speech-recognizer';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { SystemSettings } from './system-settings';
import type { TextSharing } from './text-sharing';
import type { TimePicker } from './time-picker';
import type { WakeLock } from './wake-lock';

/** Every device capability that the app uses. Each entry point supplies one implementation. */
export interface Adapters {
  appWindow: AppWindow;
  backButton: BackButton;
  backupStorage: BackupStorage;
  clock: Clock;
  createId: () => string;
  databaseStorage: DatabaseStorage;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  keyguard: Keyguard;
  localization: Localization;
  notificationScheduler: NotificationScheduler;
  screenReader: ScreenReader;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  systemSettings: SystemSettings;
  textSharing: TextSharing;
  TimePicker: TimePicker;
  wakeLock: WakeLock;
}
