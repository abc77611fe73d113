import { reportDraftSchema } from '@lodgepole/core/api/reportRequest';
import type { TrailSummary } from '@lodgepole/core/api/trails';
import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsKeyboardVisible } from '../../lib/keyboard/useIsKeyboardVisible';
import { useIsOnline } from '../../lib/network/connectivityStore';
import { useServices } from '../../lib/services';
import type { ReportUpload } from '../../lib/uploads/upload';
import { queueReport, removeUpload } from '../../lib/uploads/uploadActions';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { DiscardPrompt } from './DiscardPrompt';
import { NoteField } from './NoteField';
import { TagPicker } from './TagPicker';

interface ReportSheetProps {
  trail: TrailSummary;
  /** Fills the form. Submitting replaces it with a new report, since its own time was refused. */
  failedReport?: ReportUpload;
  onClose: () => void;
}

export function ReportSheet({ trail, failedReport, onClose }: ReportSheetProps): ReactElement {
  const services = useServices();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const initialDraft = { tags: failedReport?.tags ?? [], note: failedReport?.note ?? '' };
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (isEqual(draft, initialDraft)) onClose();
    else setIsConfirmingDiscard(true);
  }

  function submitReport(): void {
    Keyboard.dismiss();
    setHasSubmitted(true);
    const result = reportDraftSchema.safeParse(draft);
    services.haptics.playEffect(result.success ? 'success' : 'warning');
    if (!result.success) return;
    void queueReport(services, trail.id, result.data);
    if (failedReport) void removeUpload(services, failedReport.id);
    onClose();
  }

  return (
    <Sheet
      title="Report condition"
      overline={isKeyboardVisible ? undefined : trail.name}
      onClose={requestClose}
      footer={
        isConfirmingDiscard ? (
          <DiscardPrompt onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
        ) : (
          <Button
            label={isOnline ? 'Send report' : 'Send when back online'}
            icon={isOnline ? undefined : 'cloud-offline-outline'}
            onPress={submitReport}
          />
        )
      }
    >
      {/* Above the keyboard, a small phone has room for the note and the button only. */}
      {!isKeyboardVisible && (
        <TagPicker
          tags={draft.tags}
          error={
            hasSubmitted && draft.tags.length === 0 ? 'Pick at least one condition.' : undefined
          }
          onChange={(tags) => setDraft({ ...draft, tags })}
        />
      )}
      <NoteField note={draft.note} onChange={(note) => setDraft({ ...draft, note })} />
    </Sheet>
  );
}
