import type { ReactElement } from 'react';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function Disclaimer(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="compass-outline"
        tone="warning"
        title="For information only"
        subtitle="Lodgepole is not a navigation or safety device. Carry a map and compass."
      />
      <ListRow
        icon="map-outline"
        tone="warning"
        title="It can be wrong"
        subtitle="Its data and AI output can be wrong. Trust posted signs and what you see."
      />
      <ListRow
        icon="leaf-outline"
        tone="warning"
        title="Look, don’t touch"
        subtitle="Never use an identification to decide whether to eat or handle anything."
      />
      <ListRow
        icon="call-outline"
        tone="warning"
        title="It doesn’t call for rescue"
        subtitle="Check-ins and SOS never contact emergency services."
      />
    </ListGroup>
  );
}
