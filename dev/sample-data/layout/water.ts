import type { PointKm } from '../sampleArea';

export interface Valley {
  streamName: string;
  kind: 'river' | 'stream';
  /** Rise over run of the stream bed. */
  gradient: number;
  /** From source to mouth. */
  course: PointKm[];
  /** Set for a stream that leaves the area. */
  outletElevationM?: number;
}

// prettier-ignore
export const VALLEYS: Valley[] = [
  { streamName: 'Kestrel River', kind: 'river', gradient: 0.003, outletElevationM: 1860, course: [[17.9, 20.3], [17.1, 17.5], [17.4, 15], [16.8, 12.6], [17.3, 10.2], [17.2, 8], [16.3, 5.6], [16.7, 3.2], [15.9, -0.3]] },
  { streamName: 'Osprey Creek', kind: 'stream', gradient: 0.018, course: [[12.6, 10.6], [13.9, 10.1], [15.2, 10.7], [17.4, 10.2]] },
  { streamName: 'Sapphire Creek', kind: 'stream', gradient: 0.07, course: [[4.6, 11.5], [6.5, 12.4], [9, 12.1], [11.3, 11.3], [12.6, 10.6]] },
  { streamName: 'Granite Creek', kind: 'stream', gradient: 0.048, course: [[5.2, 6.6], [7, 5.1], [9.5, 5.4], [12, 4.4], [14.5, 4.3], [16.8, 3.2]] },
  { streamName: 'Elk Creek', kind: 'stream', gradient: 0.045, course: [[6.2, 16.3], [8.5, 17.4], [11, 16.4], [14, 16.4], [17.5, 15]] },
  { streamName: 'Cascade Creek', kind: 'stream', gradient: 0.12, course: [[9.7, 8.7], [10.9, 8.3], [12.3, 8.8], [12.8, 10.4]] },
  { streamName: 'Marten Creek', kind: 'stream', gradient: 0.085, course: [[8.2, 1.9], [10.2, 2.2], [12.1, 4.5]] },
  { streamName: 'Pika Creek', kind: 'stream', gradient: 0.14, course: [[8.6, 14.4], [9.6, 13.5], [10, 11.7]] },
  { streamName: 'Wolverine Creek', kind: 'stream', gradient: 0.09, outletElevationM: 2230, course: [[2.8, 8.6], [1.5, 9.5], [-0.3, 9.6]] },
  { streamName: 'Lost Creek', kind: 'stream', gradient: 0.08, outletElevationM: 2180, course: [[3.6, 3.3], [2, 2.8], [-0.3, 1.4]] },
  { streamName: 'Goat Creek', kind: 'stream', gradient: 0.08, outletElevationM: 2150, course: [[2.9, 14.8], [1.9, 16.6], [-0.3, 17.8]] },
];

export interface Lake {
  name: string;
  center: PointKm;
  lengthKm: number;
  widthKm: number;
  /** Of the long axis, clockwise from east. */
  rotationDeg: number;
}

// prettier-ignore
export const LAKES: Lake[] = [
  { name: 'Osprey Lake', center: [12.6, 10.6], lengthKm: 2.9, widthKm: 1, rotationDeg: -25 },
  { name: 'Mirror Lake', center: [9.8, 8.7], lengthKm: 0.7, widthKm: 0.42, rotationDeg: -20 },
  { name: 'Sapphire Lake', center: [4.7, 11.5], lengthKm: 1.05, widthKm: 0.6, rotationDeg: 25 },
  { name: 'Emerald Lake', center: [5.3, 6.5], lengthKm: 0.95, widthKm: 0.5, rotationDeg: -40 },
  { name: 'Hidden Lake', center: [6.3, 16.3], lengthKm: 0.75, widthKm: 0.45, rotationDeg: 25 },
  { name: 'Marten Lake', center: [8.3, 1.9], lengthKm: 0.65, widthKm: 0.4, rotationDeg: 10 },
  { name: 'Pika Lake', center: [8.6, 14.4], lengthKm: 0.5, widthKm: 0.34, rotationDeg: -45 },
  { name: 'Lake Solitude', center: [2.8, 8.6], lengthKm: 0.6, widthKm: 0.4, rotationDeg: -35 },
  { name: 'Lost Lake', center: [3.6, 3.3], lengthKm: 0.55, widthKm: 0.35, rotationDeg: 15 },
  { name: 'Goat Lake', center: [2.9, 14.8], lengthKm: 0.55, widthKm: 0.35, rotationDeg: -60 },
  { name: 'Lily Lake', center: [13.2, 16.4], lengthKm: 0.75, widthKm: 0.38, rotationDeg: 0 },
];
