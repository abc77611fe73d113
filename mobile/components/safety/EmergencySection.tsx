import type { ReactElement } from 'react';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function EmergencySection(): ReactElement {
  return (
    <Section title="In an emergency">
      <ListGroup>
        <ListRow
          icon="call-outline"
          tone="error"
          title="Call your local emergency number"
          subtitle="Lodgepole never calls for you. Give your coordinates first, and try a text if a call won’t connect."
        />
      </ListGroup>
    </Section>
  );
}
