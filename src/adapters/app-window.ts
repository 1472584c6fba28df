import type { Settings } from '../domain/settings/settings';

export interface AppWindow {
  hideSplashScreen(): void;
  /** Applies `appearance` to the native views: the keyboard, pickers and share sheets. */
  setAppearance(appearance: Settings['appearance']): void;
}
