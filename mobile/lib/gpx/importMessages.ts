import { GpxError } from '@lodgepole/core/gpx/gpxError';
import { MAX_IMPORTED_ROUTE_COUNT } from '@lodgepole/core/gpx/routeLines';
import { formatNumber } from '@lodgepole/core/units/quantity';
import { compact } from 'es-toolkit';

import type { GpxImport } from './importGpx';
import { MAX_GPX_SIZE_MB } from './readGpxDocument';

function describeGpxError({ code, lineNumber }: GpxError): string {
  switch (code) {
    case 'too_large':
      return `It’s larger than ${MAX_GPX_SIZE_MB} MB. Export a shorter section and try again.`;
    case 'not_utf8':
      return 'It isn’t a GPX file saved as UTF-8 text. Export it as GPX from the app that made it.';
    case 'empty':
      return 'It’s empty. Download or export it again.';
    case 'not_gpx':
      return 'It isn’t a GPX file. Export it as GPX from the app that made it.';
    case 'malformed':
      return `It’s damaged at line ${lineNumber}. Download or export it again.`;
    case 'truncated':
      return 'It’s incomplete, so it may not have finished downloading. Download or export it again.';
    case 'invalid_coordinate':
      return `The point at line ${lineNumber} has no valid latitude and longitude. Export it again.`;
    case 'invalid_elevation':
      return `The elevation at line ${lineNumber} isn’t a plain number. Export it again.`;
    case 'no_path':
      return 'It has no track or route to follow. Export one with the line, not only waypoints.';
    case 'too_many_routes':
      return `It has more than ${MAX_IMPORTED_ROUTE_COUNT} separate routes. Export only the ones you need.`;
  }
}

export function describeImportError(error: Error): string {
  if (error instanceof GpxError) return describeGpxError(error);
  return 'Check that it’s downloaded and that your phone has free storage, then try again.';
}

/** How the routes differ from the file, or undefined if they do not. */
export function describeImportChanges({ hasGaps, strayPointCount }: GpxImport): string | undefined {
  const strayPoints = strayPointCount === 1 ? 'stray point was' : 'stray points were';
  const sentences = compact([
    hasGaps && 'The track has gaps, so each stretch is its own route.',
    strayPointCount > 0 && `${formatNumber(strayPointCount)} ${strayPoints} left out.`,
  ]);
  return sentences.length > 0 ? sentences.join(' ') : undefined;
}
