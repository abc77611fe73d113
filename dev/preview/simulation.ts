import { type Trail, trailDetailSchema } from '@lodgepole/core/api/trails';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { createStore, type StoreApi } from 'zustand';

import {
  createSimulatedHiker,
  type HikerPath,
  type SimulatedHiker,
  WALKING_SPEED_MPS,
} from '../fakes/hiker';
import type { FakeServices } from '../fakes/services';
import { API_BASE_URL, START_POSITION } from './config';
import { persistPhoneState } from './storage';

interface SimulationState {
  isWalking: boolean;
  /** Simulated seconds per real second while walking. */
  speedFactor: number;
  /** The trail that the hiker is on. */
  trailId: string | null;
}

/** Runs the simulated hiker in real time. */
export interface Simulation {
  hiker: SimulatedHiker;
  store: StoreApi<SimulationState>;
  /** Walks on if the hiker is already on `trail`, else starts at its trailhead. */
  walkTrail(trail: Trail): Promise<void>;
  setPosition(position: LatLon): Promise<void>;
}

/** Bypasses the app's API client, because the hiker can walk while the phone is offline. */
async function fetchTrailPath(trailId: string): Promise<HikerPath> {
  const response = await fetch(`${API_BASE_URL}/trails/${encodeURIComponent(trailId)}`);
  const trail = trailDetailSchema.parse(await response.json());
  return { positions: getHikePositions(trail), elevationProfile: trail.elevationProfile };
}

export function startSimulation(services: FakeServices): Simulation {
  const hiker = createSimulatedHiker(services, START_POSITION);
  // Keyed by the start position, so that a change of dataset does not strand the hiker.
  persistPhoneState(`hiker.${START_POSITION.lat},${START_POSITION.lon}`, hiker.store);
  const store = createStore<SimulationState>(() => ({
    isWalking: false,
    speedFactor: 30,
    trailId: null,
  }));

  async function runTick(): Promise<void> {
    const { isWalking, speedFactor } = store.getState();
    if (!isWalking) return hiker.emitCurrentFix();
    const walkedM = await hiker.walk(speedFactor * WALKING_SPEED_MPS);
    if (walkedM === 0) store.setState({ isWalking: false, trailId: null });
  }

  void runTick();
  setInterval(() => void runTick(), MS_PER_SECOND);

  return {
    hiker,
    store,

    async walkTrail(trail) {
      if (store.getState().trailId !== trail.id)
        await hiker.setPath(await fetchTrailPath(trail.id));
      store.setState({ isWalking: true, trailId: trail.id });
    },

    setPosition(position) {
      store.setState({ isWalking: false, trailId: null });
      return hiker.setPosition(position);
    },
  };
}
