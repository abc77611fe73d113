import type { PackArea } from '../packArea';

export interface PackBuild extends PackArea {
  now: Date;
  /** Call after each small step, with the number of tiles and trails that the step wrote. */
  advanceProgress(itemCount: number): Promise<void>;
}
