import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '../ui/IconButton';
import { PageHeader } from '../ui/PageHeader';

interface TabHeaderProps {
  overline: string;
  title: string;
}

/** The title of a tab's page, with the gear that opens Settings. */
export function TabHeader({ overline, title }: TabHeaderProps): ReactElement {
  return (
    <PageHeader
      overline={overline}
      title={title}
      control={
        <IconButton
          icon="settings-outline"
          accessibilityLabel="Settings"
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );
}
