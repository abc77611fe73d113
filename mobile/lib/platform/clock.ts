/** The only source of the current time, so that tests and the preview can advance it. */
export interface Clock {
  getNowMs(): number;
  /** Calls `callback` every `intervalMs` while JavaScript runs. Returns a function that stops it. */
  startInterval(callback: () => void, intervalMs: number): () => void;
}
