export interface SystemSettings {
  /** Opens the system's page for this app, which lists its permissions. */
  openAppSettings(): Promise<void>;
  /** Opens the text-to-speech settings on Android. iOS permits only the app's own page. */
  openVoiceSettings(): Promise<void>;
}
