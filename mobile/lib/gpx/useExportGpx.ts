import { buildFileName } from '@lodgepole/core/gpx/fileName';
import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { serializeGpx } from '@lodgepole/core/gpx/serializeGpx';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services';
import { showToast } from '../toast/toastStore';

/** Returns a function that sends a path through the share sheet as a GPX file. */
export function useExportGpx(): (path: GpxPath) => void {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (path: GpxPath) =>
      services.sharing.shareFile({
        fileName: buildFileName(path.name, 'gpx'),
        mimeType: 'application/gpx+xml',
        uniformTypeIdentifier: 'com.topografix.gpx',
        content: serializeGpx(path),
      }),
    onError(error) {
      console.warn('GPX export failed', error);
      showToast(services, 'Couldn’t export the file. Check your storage and try again.', 'error');
    },
  });

  return function exportGpx(path) {
    // Android rejects a second share request while the first sheet is open.
    if (!isPending) mutate(path);
  };
}
