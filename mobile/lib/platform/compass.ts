export interface CompassService {
  /**
   * Reports degrees clockwise from true north, or null while the heading is unknown. It needs the
   * location permission, and never reports on a phone without a compass. Returns the unsubscriber.
   */
  watchHeading(listener: (headingDeg: number | null) => void): () => void;
}
