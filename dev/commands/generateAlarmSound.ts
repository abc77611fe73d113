import { writeFileSync } from 'node:fs';

import wavefile from 'wavefile';

const OUTPUT_URL = new URL('../../mobile/assets/sounds/check_in_alarm.wav', import.meta.url);

const SAMPLE_RATE_HZ = 11_025;
const MAX_SAMPLE_VALUE = 2 ** 15 - 1;

/** iOS replaces a notification sound of 30 s or more with its default one. */
const DURATION_S = 20;

/** A rising triplet and a rest, in the band where hearing and phone speakers are strongest. */
const NOTE_FREQUENCIES_HZ = [2093, 2637, 3136, 0];
const NOTE_DURATION_S = 0.25;

/** Avoids a click at each end of a note. */
const FADE_DURATION_S = 0.01;

function getSample(timeS: number): number {
  const noteIndex = Math.floor(timeS / NOTE_DURATION_S) % NOTE_FREQUENCIES_HZ.length;
  const frequencyHz = NOTE_FREQUENCIES_HZ[noteIndex] ?? 0;
  const noteTimeS = timeS % NOTE_DURATION_S;
  const gain = Math.min(1, Math.min(noteTimeS, NOTE_DURATION_S - noteTimeS) / FADE_DURATION_S);
  return Math.round(MAX_SAMPLE_VALUE * gain * Math.sin(2 * Math.PI * frequencyHz * noteTimeS));
}

const samples = Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, index) =>
  getSample(index / SAMPLE_RATE_HZ),
);
const waveFile = new wavefile.WaveFile();
waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
writeFileSync(OUTPUT_URL, waveFile.toBuffer());
