import { getBbox } from '@lodgepole/core/geo/bbox';
import { getPositionAlong, measureLine } from '@lodgepole/core/geo/measuredLine';
import { simplifyLine } from '@lodgepole/core/geo/simplifyLine';
import type { ElevationModel } from '@lodgepole/core/terrain/elevationModel';
import { clamp, sortBy } from 'es-toolkit';
import { DefaultWeakMap } from 'mnemonist';

import { getElevationModel } from '../../elevation/elevationModel';
import type { ImportContext } from '../stage';
import type { Hike, TrailNetwork } from './hikes/buildHikes';
import { measureHike } from './hikes/hikeFigures';
import { getNameSlug } from './names/nameKey';
import {
  getEdgeNodes,
  getWalkLengthM,
  getWalkPositions,
  listComponents,
  sumEdgeLengthsM,
} from './network/graph';
import { insertRows, roundCoordinate, type TableRow, toLineEwkt, toPointEwkt } from './tables';

/** A list's line is off by under a pixel when the whole trail fills a phone's screen. */
const TOLERANCE_TO_LENGTH_RATIO = 1 / 2000;
const MIN_TOLERANCE_M = 2;
const MAX_TOLERANCE_M = 25;

/** Returns a function that stores one batch, with ids that continue from the batches before. */
export function createNetworkWriter(
  context: ImportContext,
): (network: TrailNetwork) => Promise<void> {
  const elevationModel = getElevationModel(context.catalog);
  const componentIds = createIdSequence();
  const nodeIds = createIdSequence();
  const edgeIds = createIdSequence();
  const trailIndexes = createIdSequence();

  async function writeGraph({ edges, trailByEdge }: TrailNetwork): Promise<void> {
    const components = listComponents(edges);
    const componentRows = components.map((component) => ({
      id: componentIds.get(component),
      length_m: sumEdgeLengthsM(component),
    }));
    const nodeRows = components.flatMap((component) =>
      [...getEdgeNodes(component)].map((node) => ({
        id: nodeIds.get(node),
        component_id: componentIds.get(component),
        access: node.access,
        geom: toPointEwkt(node.position),
      })),
    );
    const edgeRows = components.flatMap((component) =>
      [...component].map((edge) => {
        const trail = trailByEdge.get(edge);
        return {
          id: edgeIds.get(edge),
          start_node_id: nodeIds.get(edge.startNode),
          end_node_id: nodeIds.get(edge.endNode),
          component_id: componentIds.get(component),
          length_m: edge.lengthM,
          kind: edge.line.kind,
          trail_index: trail ? trailIndexes.get(trail) : null,
          geom: toLineEwkt(edge.positions),
        };
      }),
    );
    await insertRows(context, 'trail_components', componentRows);
    await insertRows(context, 'trail_nodes', nodeRows);
    await insertRows(context, 'staged_edges', edgeRows);
  }

  return async (network) => {
    const trailRows: TableRow[] = [];
    // From south to north, so that the elevation model's tile cache holds the next hike's area.
    for (const hike of sortBy(network.hikes, [({ walk }) => walk[0]?.from.position[1]])) {
      const row = await toTrailRow(hike, elevationModel);
      trailRows.push({ trail_index: trailIndexes.get(hike.trail), ...row });
    }
    await insertRows(context, 'staged_trails', trailRows);
    await writeGraph(network);
  };
}

/** Numbers objects from 1, in the order of their first lookup. */
function createIdSequence(): DefaultWeakMap<object, number> {
  let lastId = 0;
  return new DefaultWeakMap(() => ++lastId);
}

async function toTrailRow(hike: Hike, elevationModel: ElevationModel): Promise<TableRow> {
  const figures = await measureHike(hike, elevationModel);
  const positions = figures.geometry.coordinates;
  const namedLine = measureLine(getWalkPositions(hike.trail.walk));
  const toleranceM = clamp(
    getWalkLengthM(hike.walk) * TOLERANCE_TO_LENGTH_RATIO,
    MIN_TOLERANCE_M,
    MAX_TOLERANCE_M,
  );
  return {
    slug: getNameSlug(hike.trail.name),
    name: hike.trail.name,
    trail_number: hike.trail.trailNumber,
    length_m: figures.lengthM,
    gain_m: figures.gainM,
    difficulty: figures.difficulty,
    route_type: hike.routeType,
    has_trailhead: hike.hasTrailhead,
    via_names: JSON.stringify(hike.viaNames),
    centroid: toPointEwkt(getPositionAlong(namedLine, namedLine.lengthM / 2)),
    bbox: JSON.stringify(getBbox(positions).map(roundCoordinate)),
    simplified_geom: toLineEwkt(simplifyLine(positions, toleranceM)),
    geom: toLineEwkt(positions),
    elevation_profile: JSON.stringify(figures.elevationProfile),
  };
}
