export interface WakeLock {
  /** Keeps the screen on. Returns the release function, which must run before the next call. */
  acquireLock(): () => void;
}
