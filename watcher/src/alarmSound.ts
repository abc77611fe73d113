const PITCH_HZ = 880;
const WARBLE_DEPTH_HZ = 180;
const WARBLE_RATE_HZ = 2;

/** Plays a two-tone siren with no timer, which a hidden tab would slow. Returns its stop function. */
export function startAlarmSound(context: AudioContext): () => void {
  const tone = new OscillatorNode(context, { type: 'triangle', frequency: PITCH_HZ });
  const warble = new OscillatorNode(context, { type: 'square', frequency: WARBLE_RATE_HZ });
  warble.connect(new GainNode(context, { gain: WARBLE_DEPTH_HZ })).connect(tone.frequency);
  tone.connect(context.destination);
  tone.start();
  warble.start();
  void context.resume();
  return () => {
    tone.stop();
    warble.stop();
  };
}
