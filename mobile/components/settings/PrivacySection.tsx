import type { ReactElement } from 'react';

import { useHasIdentifications } from '../../lib/companion/identifications';
import { FindsRow } from '../companion/FindsRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function PrivacySection(): ReactElement {
  const hasFinds = useHasIdentifications();
  return (
    <Section title="Privacy">
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          tone="neutral"
          title="No account, no ads"
          subtitle="Your hikes and routes are stored on this phone."
        />
        <ListRow
          icon="cloud-outline"
          tone="neutral"
          title="What we receive"
          subtitle="Your searches, the locations you look up (including your own) and anything you choose to send. They come with a random ID, not your name."
        />
        <ListRow
          icon="people-outline"
          tone="neutral"
          title="Live share"
          subtitle="We keep your shared locations, trail and battery level until 24 hours after sharing ends. Your contacts never leave this phone."
        />
        <ListRow
          icon="sparkles-outline"
          tone="neutral"
          title="AI features"
          subtitle="Our AI provider gets your approximate location and what you ask about: a question, a photo, or a hike’s name and figures. A recap sends us the track. We store none of it, and your voice never leaves this phone."
        />
        {hasFinds && <FindsRow />}
      </ListGroup>
    </Section>
  );
}
