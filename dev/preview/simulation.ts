import { type LatLon, toLatLon } from '@lodgepole/core/geo/coordinates';
import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import {
  createSimulatedHiker,
  type HikerPath,
  type SimulatedHiker,
  WALKING_SPEED_MPS,
} from '../fakes/hiker';
import type { FakeServices } from '../fakes/services';
import { START_POSITION } from './config';
import { persistPhoneState } from './storage';

/** The app renders after each batch of fixes, and the page is blocked until the last one. */
const REST_BATCH_DURATION_S = 300;

interface SimulationState {
  isWalking: boolean;
  /** Simulated seconds per real second while walking. */
  speedFactor: number;
}

/** Runs the simulated hiker in real time. */
export interface Simulation {
  hiker: SimulatedHiker;
  store: StoreApi<SimulationState>;
  /** Walks on if the hiker stopped partway along `path`, else from its start. */
  walkPath(path: HikerPath): Promise<void>;
  standStill(durationS: number): Promise<void>;
  setPosition(position: LatLon): Promise<void>;
}

export function startSimulation(services: FakeServices): Simulation {
  const hiker = createSimulatedHiker(services, START_POSITION);
  // Keyed by the start position, so that a change of dataset does not strand the hiker.
  persistPhoneState(`hiker.${START_POSITION.lat},${START_POSITION.lon}`, hiker.store);
  const store = createStore<SimulationState>(() => ({
    isWalking: false,
    speedFactor: 30,
  }));

  async function runTick(): Promise<void> {
    const { isWalking, speedFactor } = store.getState();
    if (!isWalking) return hiker.emitCurrentFix();
    const walkedM = await hiker.walk(speedFactor * WALKING_SPEED_MPS);
    if (walkedM === 0) store.setState({ isWalking: false });
  }

  async function walkPath(path: HikerPath): Promise<void> {
    const { position, distanceM } = hiker.store.getState();
    const line = measureLine(path.positions);
    const isPartway =
      distanceM < line.lengthM && isEqual(position, toLatLon(getPositionAlong(line, distanceM)));
    await hiker.setPath(path, isPartway ? distanceM : 0);
    store.setState({ isWalking: true });
  }

  void runTick();
  setInterval(() => void runTick(), MS_PER_SECOND);

  return {
    hiker,
    store,
    walkPath,

    standStill(durationS) {
      store.setState({ isWalking: false });
      return hiker.standStill(durationS, REST_BATCH_DURATION_S);
    },

    setPosition(position) {
      store.setState({ isWalking: false });
      return hiker.setPosition(position);
    },
  };
}
