import { FakeBackupStorage } from './fake-backup-storage';
import { FakeClock } from './fake-clock';
import {
  FakeAppWindow,
  FakeBackButton,
  FakeHaptics,
  FakeLocalization,
  FakeScreenReader,
  FakeSystemSettings,
  FakeTextSharing,
  FakeWakeLock,
} from './fake-device';
import { FakeFileTransfer } from './fake-file-transfer';
import { FakeKeyguard } from './fake-keyguard';
import { FakeNotificationScheduler } from './fake-notification-scheduler';
import { FakeSpeechRecognizer } from './fake-speech-recognizer';
import { FakeSpeechSynthesizer } from './fake-speech-synthesizer';

/** Creates the stand-ins that Jest and the dev entry share. They import no Node or Jest API. */
export function createFakeAdapters(clock = new FakeClock()) {
  return {
    appWindow: new FakeAppWindow(),
    backButton: new FakeBackButton(),
    backupStorage: new FakeBackupStorage(),
    clock,
    fileTransfer: new FakeFileTransfer(),
    haptics: new FakeHaptics(),
    keyguard: new FakeKeyguard(),
    localization: new FakeLocalization(),
    notificationScheduler: new FakeNotificationScheduler(clock),
    screenReader: new FakeScreenReader(),
    speechRecognizer: new FakeSpeechRecognizer(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    systemSettings: new FakeSystemSettings(),
    textSharing: new FakeTextSharing(),
    wakeLock: new FakeWakeLock(),
  };
}
