import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeServices } from '../../fakes/services';
import { listPermissions, type NamedPermission } from '../permissions';
import { PanelSection, Select } from './controls';

const STATE_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

export function PermissionsSection({ services }: { services: FakeServices }): ReactElement {
  return (
    <PanelSection title="Permissions">
      {listPermissions(services).map((namedPermission) => (
        <PermissionSelect
          key={namedPermission.name}
          {...namedPermission}
          onChange={() => services.system.enterForeground()}
        />
      ))}
    </PanelSection>
  );
}

function PermissionSelect({
  label,
  permission,
  onChange,
}: NamedPermission & { onChange: () => void }): ReactElement {
  const { state } = useStore(permission.store);
  return (
    <Select
      label={label}
      options={STATE_OPTIONS}
      value={state}
      onChange={(nextState) => {
        permission.setState(nextState);
        onChange();
      }}
    />
  );
}
