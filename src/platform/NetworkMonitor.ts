export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}
