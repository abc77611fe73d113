import { type ReactElement, useState } from 'react';

import { useServices } from '../../lib/services';
import { selectContacts, summarizeContacts } from '../../lib/share/contacts';
import { copyShareLink, textShareLink } from '../../lib/share/messages';
import { type ActiveShare, updateActiveShare, useShareState } from '../../lib/share/shareStore';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ContactList } from './ContactList';

export function RecipientsRow({ share }: { share: ActiveShare }): ReactElement {
  const services = useServices();
  const contacts = useShareState((state) => state.contacts);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        icon="people-outline"
        title={summarizeContacts(selectContacts(contacts, share.contactIds))}
        subtitle="Send or copy your link"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          overline="Live share"
          title="Send your link"
          onClose={closeSheet}
          footer={
            <>
              <Button
                label="Text the link"
                icon="chatbubble-outline"
                onPress={() => void textShareLink(services).then(closeSheet)}
              />
              <Button
                label="Copy link"
                icon="copy-outline"
                variant="secondary"
                onPress={() => void copyShareLink(services).then(closeSheet)}
              />
            </>
          }
        >
          <Text variant="bodySmall" color="textSecondary">
            Choose who gets your texts. Anyone who already has the link can keep using it.
          </Text>
          <ContactList
            selection={{
              contactIds: share.contactIds,
              onChange: (contactIds) => updateActiveShare(services, share.id, { contactIds }),
            }}
          />
        </Sheet>
      )}
    </>
  );
}
