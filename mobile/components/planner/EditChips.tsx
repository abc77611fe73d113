import { MAX_STOP_COUNT } from '@lodgepole/core/api/routing';
import { applyStopEdit } from '@lodgepole/core/routes/stopEdits';
import type { ReactElement } from 'react';

import type { Planner } from '../../lib/planner/usePlanner';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const ROUTE_EDITS = [
  { kind: 'outAndBack', label: 'Out and back', icon: 'return-down-back-outline' },
  { kind: 'closeLoop', label: 'Close loop', icon: 'sync-outline' },
  { kind: 'reverse', label: 'Reverse', icon: undefined },
] as const;

/** The edits of the selected stop, or else those of the whole route. */
export function EditChips({ planner }: { planner: Planner }): ReactElement {
  const { draft, selection, setSelection, editStops } = planner;
  const { stops } = draft.request;
  return (
    <ChipRow>
      {selection ? (
        <>
          <Chip
            label="Remove stop"
            icon="trash-outline"
            onPress={() => editStops({ kind: 'remove', stopIndex: selection.stopIndex })}
          />
          <Chip
            label="Add a stop before"
            icon="add"
            role="checkbox"
            isSelected={selection.kind === 'insert'}
            isDisabled={stops.length === MAX_STOP_COUNT}
            onPress={() =>
              setSelection({ ...selection, kind: selection.kind === 'move' ? 'insert' : 'move' })
            }
          />
        </>
      ) : (
        ROUTE_EDITS.map(({ kind, label, icon }) => (
          <Chip
            key={kind}
            label={label}
            icon={icon}
            isDisabled={applyStopEdit(stops, { kind }) === null}
            onPress={() => editStops({ kind })}
          />
        ))
      )}
    </ChipRow>
  );
}
