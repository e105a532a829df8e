export interface Connectivity {
  /** Asks the system afresh. */
  isOnline(): Promise<boolean>;
  /** A hint to ask again: these events can be stale. Returns a way to stop listening. */
  onChange(listener: () => void): () => void;
}
