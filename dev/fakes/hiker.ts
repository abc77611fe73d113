import type { ProfilePoint } from '@lodgepole/core/api/trails';
import { type LatLon, type Position, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, type MeasuredLine, measureLine } from '@lodgepole/core/geo/measuredLine';
import type { Fix } from '@lodgepole/core/track/fix';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { interpolateElevationM } from '@lodgepole/mobile/lib/elevation/profileSample';
import { range } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { FakeServices } from './services';

export const WALKING_SPEED_MPS = 1.25;
const STEP_LENGTH_M = 0.72;
const FIX_ACCURACY_M = 5;

/** Skipped time arrives in batches of one fix per second, as a phone delivers in the background. */
const BATCH_DURATION_S = 15;

interface HikerState {
  position: LatLon;
  altM: number | null;
  hasGpsSignal: boolean;
  /** Distance from the start of the current path. */
  distanceM: number;
}

export interface HikerPath {
  positions: Position[];
  elevationProfile?: ProfilePoint[];
}

/** Carries the fake phone: moves its clock, location and pedometer together. */
export interface SimulatedHiker {
  store: StoreApi<HikerState>;
  emitCurrentFix(): Promise<void>;
  setPosition(position: LatLon): Promise<void>;
  /** Moves to `startDistanceM` along `path`, which `walk` then follows. */
  setPath(path: HikerPath, startDistanceM?: number): Promise<void>;
  /** Walks on along the path, at most to its end. Returns the distance walked. */
  walk(distanceM: number): Promise<number>;
  standStill(durationS: number, maxBatchDurationS?: number): Promise<void>;
}

export function createSimulatedHiker(
  { clock, location, pedometer }: FakeServices,
  startPosition: LatLon,
): SimulatedHiker {
  const store = createStore<HikerState>(() => ({
    position: startPosition,
    altM: null,
    hasGpsSignal: true,
    distanceM: 0,
  }));
  let line: MeasuredLine | null = null;
  let profile: ProfilePoint[] = [];

  function moveAlongPath(distanceM: number): void {
    if (!line) return;
    store.setState({
      distanceM: Math.min(distanceM, line.lengthM),
      position: toLatLon(getPositionAlong(line, distanceM)),
      altM: profile.length > 0 ? interpolateElevationM(profile, distanceM) : null,
    });
  }

  function buildFix(timeMs: number): Fix {
    const { position, altM } = store.getState();
    return { ...position, altM, timeMs, accuracyM: FIX_ACCURACY_M };
  }

  async function emitFixes(fixes: Fix[]): Promise<void> {
    if (store.getState().hasGpsSignal) await location.emitFixes(fixes);
  }

  async function advanceTime(
    durationS: number,
    speedMps: number,
    maxBatchDurationS = BATCH_DURATION_S,
  ): Promise<void> {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += maxBatchDurationS) {
      const batchDurationS = Math.min(maxBatchDurationS, durationS - elapsedS);
      const startMs = clock.getNowMs();
      const fixes = range(1, batchDurationS + 1).map((second) => {
        moveAlongPath(store.getState().distanceM + speedMps);
        return buildFix(startMs + second * MS_PER_SECOND);
      });
      clock.advanceTime(batchDurationS * MS_PER_SECOND);
      pedometer.addSteps(Math.round((batchDurationS * speedMps) / STEP_LENGTH_M));
      await emitFixes(fixes);
    }
  }

  const emitCurrentFix = (): Promise<void> => emitFixes([buildFix(clock.getNowMs())]);

  return {
    store,
    emitCurrentFix,
    standStill: (durationS, maxBatchDurationS) => advanceTime(durationS, 0, maxBatchDurationS),

    setPosition(position) {
      line = null;
      store.setState({ position, altM: null, distanceM: 0 });
      return emitCurrentFix();
    },

    setPath({ positions, elevationProfile = [] }, startDistanceM = 0) {
      line = measureLine(positions);
      profile = elevationProfile;
      moveAlongPath(startDistanceM);
      return emitCurrentFix();
    },

    async walk(distanceM) {
      const remainingM = line ? line.lengthM - store.getState().distanceM : 0;
      const walkedM = Math.min(distanceM, remainingM);
      await advanceTime(Math.ceil(walkedM / WALKING_SPEED_MPS), WALKING_SPEED_MPS);
      return walkedM;
    },
  };
}
