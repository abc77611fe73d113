import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { invalidateRoutes } from '../routes/routeQueries';
import { useServices } from '../services';
import { type GpxImport, importGpx } from './importGpx';

export interface GpxImporter {
  /** Opens the document picker and imports the chosen file. */
  startImport: () => void;
  /** Null unless a file is being read. */
  progressPercent: number | null;
  result: GpxImport | null;
  error: Error | null;
  dismissOutcome: () => void;
}

export function useImportGpx(): GpxImporter {
  const services = useServices();
  const [progressPercent, setProgressPercent] = useState<number | null>(null);
  const mutation = useMutation({
    async mutationFn() {
      const document = await services.documentPicker.pickDocument();
      if (!document) return null;
      setProgressPercent(0);
      return importGpx(services, document, (fraction) =>
        setProgressPercent(Math.floor(100 * fraction)),
      );
    },
    onSuccess: () => invalidateRoutes(services),
    onSettled: () => setProgressPercent(null),
  });

  return {
    startImport() {
      if (!mutation.isPending) mutation.mutate();
    },
    progressPercent,
    result: mutation.data ?? null,
    error: mutation.error,
    dismissOutcome: mutation.reset,
  };
}
