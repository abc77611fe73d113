import type { FakePermission } from '../fakes/permission';
import type { FakeServices } from '../fakes/services';

export interface NamedPermission {
  name: string;
  label: string;
  permission: FakePermission;
}

export function listPermissions(services: FakeServices): NamedPermission[] {
  const { location, pedometer, health, notifications, camera, dictation } = services;
  return [
    { name: 'location', label: 'Location', permission: location.foregroundPermission },
    {
      name: 'backgroundLocation',
      label: 'Background location',
      permission: location.backgroundPermission,
    },
    { name: 'motion', label: 'Motion', permission: pedometer.permission },
    { name: 'health', label: 'Health', permission: health.permission },
    { name: 'notifications', label: 'Notifications', permission: notifications.permission },
    { name: 'camera', label: 'Camera', permission: camera.permission },
    { name: 'microphone', label: 'Microphone', permission: dictation.permission },
  ];
}
