import type { AppDriver } from './app-driver';

/** One state of one screen. Every state is photographed and checked with axe. */
export interface ScreenState {
  /** The start of the file names, such as `home-empty`. */
  name: string;
  /** Skips the state in a build of the fallback verses. */
  needsWholeBible?: boolean;
  /** Starts the app, and resolves when the state is on screen and stable. */
  open: (app: AppDriver) => Promise<void>;
}
