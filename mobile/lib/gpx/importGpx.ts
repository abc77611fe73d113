import { extractRouteLines, type RouteLine } from '@lodgepole/core/gpx/routeLines';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { delay } from 'es-toolkit';

import { getAppDatabase } from '../database/appDatabase';
import { runInTransaction } from '../database/transaction';
import { MAX_NAME_LENGTH, normalizeName } from '../naming/name';
import type { PickedDocument } from '../platform/documentPicker';
import { buildImportedRoute } from '../routes/importedRoute';
import { writeRoute } from '../routes/routeRepository';
import type { Services } from '../services';
import { readGpxDocument } from './readGpxDocument';

export interface GpxImport {
  routes: PlannedRoute[];
  hasGaps: boolean;
  strayPointCount: number;
}

function buildRouteName({ name, partNumber }: RouteLine, fileName: string): string {
  const baseName =
    normalizeName(name) || normalizeName(fileName.replace(/\.gpx$/i, '')) || 'Imported route';
  const suffix = partNumber === null ? '' : ` (part ${partNumber})`;
  return normalizeName(baseName.slice(0, MAX_NAME_LENGTH - suffix.length)) + suffix;
}

/** Stores every route of the file, or none. Throws `GpxError` for a file that it cannot use. */
export async function importGpx(
  services: Services,
  document: PickedDocument,
  onProgress?: (fraction: number) => void,
): Promise<GpxImport> {
  const { lines, strayPointCount } = extractRouteLines(await readGpxDocument(document, onProgress));
  const routes: PlannedRoute[] = [];
  for (const line of lines) {
    await delay(0);
    const name = buildRouteName(line, document.fileName);
    routes.push(await buildImportedRoute(services.system.createUuid(), name, line.points));
  }

  const savedAtMs = services.clock.getNowMs();
  runInTransaction(getAppDatabase(services), () =>
    routes.forEach((route) => writeRoute(services, route, savedAtMs)),
  );
  return { routes, hasGaps: lines.some(({ partNumber }) => partNumber !== null), strayPointCount };
}
