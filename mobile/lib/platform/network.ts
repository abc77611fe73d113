export interface NetworkService {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  watchConnectivity(listener: (isOnline: boolean) => void): () => void;
}
