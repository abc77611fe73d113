import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services';
import { showToast } from '../toast/toastStore';
import { buildGpxFile } from './gpxFile';

/** Returns a function that sends a path through the share sheet as a GPX file. */
export function useExportGpx(): (path: GpxPath) => void {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: (path: GpxPath) => services.sharing.shareFile(buildGpxFile(path)),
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
