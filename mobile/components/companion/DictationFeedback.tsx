import type { ReactElement } from 'react';

import type { Dictation } from '../../lib/companion/useDictation';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PermissionDeniedNotice } from './AiNotices';
import { SpokenHeading } from './SpokenHeading';

export function DictationFeedback({ dictation }: { dictation: Dictation }): ReactElement | null {
  switch (dictation.status) {
    case 'idle':
      return null;
    case 'listening':
      return (
        <Card>
          <SpokenHeading overline="Listening" title={dictation.partialTranscript || 'Go ahead…'} />
        </Card>
      );
    case 'no_speech':
      return (
        <Notice
          tone="accent"
          icon="mic"
          title="Didn’t catch that"
          message="Keep holding the button while you speak."
        />
      );
    case 'denied':
      return (
        <PermissionDeniedNotice
          icon="mic-off"
          title="Microphone access is off"
          message="Allow it in Settings, or type your question."
        />
      );
    case 'unsupported':
      return (
        <Notice
          tone="warning"
          icon="mic-off"
          title="Voice isn’t available on this phone right now"
          message="Type your question instead."
        />
      );
  }
}
