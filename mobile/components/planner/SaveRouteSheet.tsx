import { type ReactElement, useState } from 'react';

import { MAX_NAME_LENGTH, normalizeName } from '../../lib/naming/name';
import type { UnsavedRoute } from '../../lib/planner/saveDraft';
import { RouteFigures } from '../routes/RouteFigures';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface SaveRouteSheetProps {
  route: UnsavedRoute;
  /** Returns false if the write failed. */
  onSave: (route: UnsavedRoute) => boolean;
  onClose: () => void;
}

export function SaveRouteSheet({ route, onSave, onClose }: SaveRouteSheetProps): ReactElement {
  const [name, setName] = useState(route.name);
  const [hasFailed, setHasFailed] = useState(false);

  function handleSave(): void {
    setHasFailed(!onSave({ ...route, name: normalizeName(name) || route.name }));
  }

  return (
    <Sheet
      title="Name your route"
      onClose={onClose}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <TextField
        label="Route name"
        value={name}
        placeholder={route.name}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
      <RouteFigures distanceM={route.distanceM} gainM={route.gainM} />
      {hasFailed && (
        <Notice
          tone="error"
          title="Couldn’t save this route"
          message="Check your storage and try again."
        />
      )}
    </Sheet>
  );
}
