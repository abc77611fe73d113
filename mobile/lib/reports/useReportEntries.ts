import type { TrailDetail } from '@lodgepole/core/api/trails';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { useMemo } from 'react';

import { useNowMs } from '../clock/useNowMs';
import { useServices } from '../services';
import { useTrailUploads } from '../uploads/uploadStore';
import { listReportEntries, type ReportEntry } from './reportEntries';

export function useReportEntries({ id, reports, servedAt }: TrailDetail): ReportEntry[] {
  const { clock } = useServices();
  const phoneNowMs = useNowMs(MS_PER_MINUTE);
  const uploads = useTrailUploads(id).filter((upload) => upload.kind === 'report');
  const clockOffsetMs = useMemo(
    () => (servedAt === undefined ? 0 : Date.parse(servedAt) - clock.getNowMs()),
    [clock, servedAt],
  );
  return listReportEntries(reports, uploads, {
    phoneNowMs,
    serverNowMs: phoneNowMs + clockOffsetMs,
  });
}
