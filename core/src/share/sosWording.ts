/** Shown, word for word, wherever SOS appears. */
export const SOS_DISCLAIMER =
  'This does not call emergency services. Call your local emergency number.';
