import type { ReactElement } from 'react';

import { describeImportChanges, describeImportError } from '../../lib/gpx/importMessages';
import type { GpxImporter } from '../../lib/gpx/useImportGpx';
import { Notice } from '../ui/Notice';

/** The progress or the outcome of the latest GPX import. */
export function ImportNotice({ importer }: { importer: GpxImporter }): ReactElement | null {
  const { progressPercent, result, error } = importer;
  const action = { label: 'Dismiss', onPress: importer.dismissOutcome };
  if (progressPercent !== null) {
    return (
      <Notice tone="accent" icon="download-outline" title={`Importing… ${progressPercent}%`} />
    );
  }
  if (error) {
    const message = describeImportError(error);
    return (
      <Notice tone="error" title="Couldn’t import this file" message={message} action={action} />
    );
  }
  if (!result) return null;
  const routeCount = result.routes.length;
  return (
    <Notice
      tone="success"
      title={routeCount === 1 ? 'Route imported' : `${routeCount} routes imported`}
      message={describeImportChanges(result)}
      action={action}
    />
  );
}
