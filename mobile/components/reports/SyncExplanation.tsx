import type { ApiErrorCode } from '@lodgepole/core/api/errors';
import { REPORT_LIFETIME_DAYS } from '@lodgepole/core/api/reports';
import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import type { Upload } from '../../lib/uploads/upload';
import { removeUpload } from '../../lib/uploads/uploadActions';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const FAILURE_REASONS: Partial<Record<ApiErrorCode, string>> = {
  rate_limited: 'Too soon after your last report. You can report a trail once an hour.',
  unprocessable: `It was more than ${REPORT_LIFETIME_DAYS} days old when your phone reconnected.`,
  not_found: 'This trail is no longer listed.',
};

interface SyncExplanationProps {
  upload: Upload;
  onRetry: () => void;
}

/** What happens next to a queued upload, or why one failed. Renders nothing for a sent one. */
export function SyncExplanation({ upload, onRetry }: SyncExplanationProps): ReactElement | null {
  const services = useServices();
  const isOnline = useIsOnline();
  switch (upload.syncState) {
    case 'sent':
      return null;
    case 'queued':
      return (
        <Text variant="footnote" color="textMuted">
          {isOnline ? 'Saved. We’ll keep trying to send it.' : 'Sends when you’re back online.'}
        </Text>
      );
    case 'failed':
      return (
        <View>
          <Text variant="footnote" color="errorText" role="alert">
            {FAILURE_REASONS[upload.errorCode] ?? `We couldn’t accept this ${upload.kind}.`}
          </Text>
          <View style={styles.actions}>
            <TextButton label="Try again" onPress={onRetry} />
            <TextButton
              label="Remove"
              tone="neutral"
              onPress={() => void removeUpload(services, upload.id)}
            />
          </View>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
});
