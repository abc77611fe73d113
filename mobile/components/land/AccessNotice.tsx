import type { LandAccess } from '@lodgepole/core/api/land';
import type { Ownership } from '@lodgepole/core/land/cellSearch';
import { describeAccess, WORDING_BY_STATUS } from '@lodgepole/core/land/wording';
import type { ReactElement } from 'react';

import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import type { Tone } from '../ui/tone';

const NOTICE_STYLES: Record<
  LandAccess | keyof typeof WORDING_BY_STATUS,
  { tone: Tone; icon: IconName }
> = {
  public: { tone: 'success', icon: 'checkmark-circle' },
  unknown: { tone: 'warning', icon: 'help-circle' },
  restricted: { tone: 'warning', icon: 'alert-circle' },
  closed: { tone: 'error', icon: 'remove-circle' },
  private: { tone: 'error', icon: 'hand-left' },
  no_record: { tone: 'warning', icon: 'warning' },
  no_data: { tone: 'neutral', icon: 'information-circle' },
};

/** Answers "may I walk here?". */
export function AccessNotice({
  ownership: { status, parcel },
}: {
  ownership: Ownership;
}): ReactElement {
  const missingStatus = status === 'no_data' ? 'no_data' : 'no_record';
  const { headline, detail } = parcel ? describeAccess(parcel) : WORDING_BY_STATUS[missingStatus];
  return (
    <Notice {...NOTICE_STYLES[parcel?.access ?? missingStatus]} title={headline} message={detail} />
  );
}
