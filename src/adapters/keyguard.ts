/** Android's lock screen. On iOS the app never runs above it, so it is never locked. */
export interface Keyguard {
  isKeyguardLocked(): boolean;
  /** Asks the user to unlock, if the phone is locked. Resolves to whether it is now unlocked. */
  requestDismissKeyguard(): Promise<boolean>;
  /** Closes the activity that hosts `PromptRoot`. */
  finishPromptActivity(): void;
}
