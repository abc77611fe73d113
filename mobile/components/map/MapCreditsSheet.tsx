import { listMapCredits, type MapCredit } from '@lodgepole/core/map/credits';
import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface MapCreditsSheetProps {
  catalogCredits: MapCredit[];
  onClose: () => void;
}

export function MapCreditsSheet({ catalogCredits, onClose }: MapCreditsSheetProps): ReactElement {
  const credits = uniqBy(listMapCredits(catalogCredits), ({ credit }) => credit);
  return (
    <Sheet title="Map credits" onClose={onClose}>
      <ListGroup>
        {credits.map(({ credit, license }) => (
          <ListRow key={credit} title={credit} subtitle={license} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
