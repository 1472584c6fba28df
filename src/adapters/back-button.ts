/** Android's back button and back gesture. */
export interface BackButton {
  /** `listener` returns true to consume the press. Returns the unsubscribe function. */
  subscribe(listener: () => boolean): () => void;
}
