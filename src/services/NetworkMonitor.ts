export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` when connectivity changes. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
