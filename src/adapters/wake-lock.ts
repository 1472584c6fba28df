export interface WakeLock {
  /** Keeps the screen on. Returns the function that releases this lock. */
  acquireLock(): () => void;
}
