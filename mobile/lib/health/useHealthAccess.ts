import { useQuery } from '@tanstack/react-query';

import { usePermission } from '../permissions/usePermission';
import type { PermissionState } from '../platform/permission';
import { useServices } from '../services';

export type HealthAccess = PermissionState | 'unavailable';

/** Whether workouts can be written. Null until the platform has answered. */
export function useHealthAccess(): HealthAccess | null {
  const { health } = useServices();
  const { state } = usePermission(health.permission);
  const { data: isAvailable, isPending } = useQuery({
    // Installing Health Connect changes the permission state too.
    queryKey: ['healthAvailability', state],
    queryFn: () => health.isAvailable(),
  });
  if (isPending) return null;
  return isAvailable ? state : 'unavailable';
}
