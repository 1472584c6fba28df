import type { Keyguard } from '../../src/adapters/keyguard';

export class FakeKeyguard implements Keyguard {
  isLocked = false;
  /** The user's answer to an unlock request. */
  unlocksOnRequest = true;
  dismissRequestCount = 0;
  isPromptActivityFinished = false;

  isKeyguardLocked(): boolean {
    return this.isLocked;
  }

  async requestDismissKeyguard(): Promise<boolean> {
    if (this.isLocked) {
      this.dismissRequestCount += 1;
      this.isLocked = !this.unlocksOnRequest;
    }
    return !this.isLocked;
  }

  finishPromptActivity(): void {
    this.isPromptActivityFinished = true;
  }
}
