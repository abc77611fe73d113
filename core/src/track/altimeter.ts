import type { TrackPoint } from './fix';

/** A change of more than a 45° slope plus altitude noise is a spike. */
const MAX_GRADE = 1;
const ALTITUDE_NOISE_M = 15;

/** After this many spikes in a row, the reference was the wrong reading, and it is replaced. */
const MAX_SPIKE_COUNT = 3;

interface AltitudeReading extends Pick<TrackPoint, 'altM' | 'terrainAltM'> {
  distanceM: number;
}

/**
 * Merges terrain and GPS altitudes into one height. It sums changes within one source, so a switch
 * of source, whose datums can be 30 m apart, causes no step.
 */
export interface Altimeter {
  reference: AltitudeReading | null;
  spikeCount: number;
  /** Height above the segment's first reading. */
  heightM: number;
  /** Elevation above sea level at `reference`. */
  elevationM: number | null;
  /** Terrain minus GPS altitude, when both were last known. */
  gpsBiasM: number;
}

export function createAltimeter(gpsBiasM = 0): Altimeter {
  return { reference: null, spikeCount: 0, heightM: 0, elevationM: null, gpsBiasM };
}

export function getElevationM(
  { gpsBiasM }: Altimeter,
  { altM, terrainAltM }: Omit<AltitudeReading, 'distanceM'>,
): number | null {
  return terrainAltM ?? (altM === null ? null : altM + gpsBiasM);
}

function getRiseM(from: AltitudeReading, to: AltitudeReading): number {
  if (from.terrainAltM !== null && to.terrainAltM !== null)
    return to.terrainAltM - from.terrainAltM;
  if (from.altM !== null && to.altM !== null) return to.altM - from.altM;
  return 0;
}

/** Mutates `altimeter`. A spike or a reading with no altitude leaves the height as it is. */
export function addAltitudeReading(altimeter: Altimeter, reading: AltitudeReading): void {
  const elevationM = getElevationM(altimeter, reading);
  if (elevationM === null) return;

  const reference = altimeter.reference ?? reading;
  const riseM = getRiseM(reference, reading);
  const maxRiseM = MAX_GRADE * (reading.distanceM - reference.distanceM) + ALTITUDE_NOISE_M;
  if (Math.abs(riseM) <= maxRiseM) {
    altimeter.heightM += riseM;
  } else {
    altimeter.spikeCount += 1;
    if (altimeter.spikeCount < MAX_SPIKE_COUNT) return;
  }

  altimeter.reference = reading;
  altimeter.spikeCount = 0;
  altimeter.elevationM = elevationM;
  if (reading.altM !== null) altimeter.gpsBiasM = elevationM - reading.altM;
}
