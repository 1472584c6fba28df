import type { AppWindow } from '../../src/adapters/app-window';
import type { BackButton } from '../../src/adapters/back-button';
import type { Haptics } from '../../src/adapters/haptics';
import type { Localization, RegionalPreferences } from '../../src/adapters/localization';
import type { ScreenReader } from '../../src/adapters/screen-reader';
import type { SystemSettings } from '../../src/adapters/system-settings';
import type { TextSharing } from '../../src/adapters/text-sharing';
import type { WakeLock } from '../../src/adapters/wake-lock';

export class FakeAppWindow implements AppWindow {
  isSplashScreenVisible = true;
  appearance = 'system';

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  setAppearance(appearance: string): void {
    this.appearance = appearance;
  }
}

export class FakeBackButton implements BackButton {
  private readonly listeners = new Set<() => boolean>();

  subscribe(listener: () => boolean): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls the listeners, newest first. Returns whether one consumed the press. */
  emitPress(): boolean {
    return [...this.listeners].reverse().some((listener) => listener());
  }
}

export class FakeHaptics implements Haptics {
  readonly playedEffects: string[] = [];

  playSoftImpact(): void {
    this.playedEffects.push('softImpact');
  }

  playSelection(): void {
    this.playedEffects.push('selection');
  }
}

export class FakeLocalization implements Localization {
  preferences: RegionalPreferences = { locale: 'en-US', uses24HourClock: false, firstWeekday: 7 };

  getRegionalPreferences(): RegionalPreferences {
    return this.preferences;
  }
}

export class FakeScreenReader implements ScreenReader {
  enabled = false;
  readonly announcedMessages: string[] = [];

  async isEnabled(): Promise<boolean> {
    return this.enabled;
  }

  announceMessage(message: string): void {
    this.announcedMessages.push(message);
  }
}

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: string[] = [];

  async openAppSettings(): Promise<void> {
    this.openedPages.push('app');
  }

  async openVoiceSettings(): Promise<void> {
    this.openedPages.push('voice');
  }
}

export class FakeTextSharing implements TextSharing {
  readonly sharedMessages: string[] = [];

  async shareText(message: string): Promise<void> {
    this.sharedMessages.push(message);
  }
}

export class FakeWakeLock implements WakeLock {
  lockCount = 0;

  acquireLock(): () => void {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}
