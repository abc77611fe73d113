import { buildRectangle, densifyLine, smoothLine, warpPoint } from '../lines';
import type { PointKm } from '../sampleArea';

/** The values are PAD-US codes. */
interface LandUnit {
  name: string | null;
  category: 'Fee' | 'Designation' | 'Proclamation';
  ownerType: string;
  owner: string;
  designationType: string;
  access: 'OA' | 'RA' | 'XA' | 'UK';
  /** The boundary, then its holes. Rings are not closed. */
  rings: PointKm[][];
}

// Surveyed boundaries follow quarter-mile lines, which are 0.4 km apart.
// prettier-ignore
const FOREST: PointKm[] = [[0, 0], [0, 20], [13.6, 20], [13.6, 17.6], [14.4, 17.6], [14.4, 14.4], [14.8, 14.4], [14.8, 12.8], [14.4, 12.8], [14.4, 11.2], [12.8, 11.2], [12.8, 8], [14.4, 8], [14.4, 5.6], [13.6, 5.6], [13.6, 2.4], [14.4, 2.4], [14.4, 0]];
// prettier-ignore
const RANGELAND: PointKm[] = [[17.6, 0], [17.6, 4], [17.2, 4], [17.2, 6.4], [17.6, 6.4], [17.6, 14.4], [18.4, 14.4], [18.4, 20], [20, 20], [20, 12.8], [18.4, 12.8], [18.4, 11.2], [20, 11.2], [20, 0]];
// prettier-ignore
const STATE_PARK: PointKm[] = [[12.8, 8], [12.8, 11.2], [14.8, 11.2], [14.8, 9.6], [14.4, 9.6], [14.4, 8]];
// prettier-ignore
const RANCH: PointKm[] = [[14.4, 0.8], [14.4, 2.4], [13.6, 2.4], [13.6, 5.6], [14.4, 5.6], [14.4, 6.4], [17.2, 6.4], [17.2, 4], [17.6, 4], [17.6, 0.8]];
// prettier-ignore
const MINING_CLAIM: PointKm[] = [[11.55, 14.75], [11.65, 14.95], [12.1, 14.72], [12, 14.52]];
export const HOMESTEAD = buildRectangle(10, 4.4, 10.8, 5.2);
const WATERSHED = buildRectangle(11.2, 0.4, 12.8, 2);

// prettier-ignore
const WILDERNESS_OUTLINE: PointKm[] = [[0.6, 10], [0.5, 18.8], [7, 19.2], [9, 16], [10.4, 12.6], [10.6, 8], [8.6, 6], [9.6, 1], [0.6, 0.6], [0.6, 9.6]];
const WILDERNESS = densifyLine(smoothLine(WILDERNESS_OUTLINE, 2), 0.25).map((point) =>
  warpPoint(point, 0.15),
);

// prettier-ignore
export const LAND_UNITS: LandUnit[] = [
  { name: 'Kestrel National Forest', category: 'Fee', ownerType: 'FED', owner: 'USFS', designationType: 'NF', access: 'OA', rings: [FOREST, HOMESTEAD, MINING_CLAIM, WATERSHED] },
  { name: 'Kestrel National Forest', category: 'Proclamation', ownerType: 'FED', owner: 'USFS', designationType: 'PROC', access: 'UK', rings: [FOREST] },
  { name: 'Storm Peak Wilderness', category: 'Designation', ownerType: 'FED', owner: 'USFS', designationType: 'WA', access: 'OA', rings: [WILDERNESS] },
  { name: 'Larkspur Field Office', category: 'Fee', ownerType: 'FED', owner: 'BLM', designationType: 'PUB', access: 'UK', rings: [RANGELAND] },
  { name: 'Kestrel River National Wildlife Refuge', category: 'Fee', ownerType: 'FED', owner: 'FWS', designationType: 'NWR', access: 'RA', rings: [buildRectangle(16.4, 14.4, 18.4, 18.4)] },
  { name: 'Osprey Lake State Park', category: 'Fee', ownerType: 'STAT', owner: 'SPR', designationType: 'SP', access: 'OA', rings: [STATE_PARK] },
  { name: 'State Trust Land', category: 'Fee', ownerType: 'STAT', owner: 'SLB', designationType: 'SRMA', access: 'UK', rings: [buildRectangle(18.4, 11.2, 20, 12.8)] },
  { name: 'Riverside Park', category: 'Fee', ownerType: 'LOC', owner: 'CITY', designationType: 'LP', access: 'OA', rings: [buildRectangle(16.55, 9.1, 17.15, 9.9)] },
  { name: 'Larkspur Municipal Watershed', category: 'Fee', ownerType: 'LOC', owner: 'CITY', designationType: 'LRMA', access: 'XA', rings: [WATERSHED] },
  ...[HOMESTEAD, MINING_CLAIM, RANCH].map((ring): LandUnit => (
    { name: null, category: 'Fee', ownerType: 'PVT', owner: 'PVT', designationType: 'POTH', access: 'XA', rings: [ring] }
  )),
];
