import { hasPosition } from '@lodgepole/core/track/fix';
import { compact, maxBy } from 'es-toolkit';

import { useUserLocation } from '../location/useUserLocation';
import { useServices } from '../services';
import { textSos } from './messages';
import { type ActiveShare, isSharing } from './shareStore';

/** Returns a function that opens the SOS text with the newest known position. */
export function useTextSos({ contactIds, link, lastQueuedFix }: ActiveShare): () => void {
  const services = useServices();
  const fixes = compact([useUserLocation(), lastQueuedFix]).filter(hasPosition);
  const fix = maxBy(fixes, ({ timeMs }) => timeMs) ?? null;
  return () => void textSos(services, { contactIds, link: isSharing(services) ? link : null }, fix);
}
