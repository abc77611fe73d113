import { createRequire } from 'node:module';
import path from 'node:path';

import type initGdalJs from 'gdal3.js';

const require = createRequire(import.meta.url);

export type Gdal = Awaited<ReturnType<typeof initGdalJs>>;

/** Loads GDAL. A process has one instance, so only the first call's arguments apply. */
export function loadGdal(
  outputDirectory: string,
  onMessage: (message: string) => void,
): Promise<Gdal> {
  // The package's Node entry has no type declarations.
  const initializeGdal = require('gdal3.js/node') as typeof initGdalJs;
  return initializeGdal({
    // gdal3.js resolves `path` against the working directory, even when it is absolute.
    path: path.relative(process.cwd(), path.dirname(require.resolve('gdal3.js'))),
    dest: outputDirectory,
    // No size limit per GeoJSON feature, and one vertex per degree of a circular arc.
    env: {
      OGR_GEOJSON_MAX_OBJ_SIZE: '0',
      OGR_ARC_STEPSIZE: '1',
      CPL_VSIL_GZIP_WRITE_PROPERTIES: 'NO',
    },
    errorHandler: onMessage,
  });
}
