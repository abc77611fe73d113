import type { WatcherState } from '@lodgepole/core/api/watcher';
import type { VNode } from 'preact';

import { formatTime } from '../formatTime';

export function HikeFacts({ share, nowMs }: { share: WatcherState; nowMs: number }): VNode {
  const { course, expectedReturnAt, lastContactAt, end } = share;
  return (
    <dl class="card facts">
      {course && <Fact label="Following" value={course.name} />}
      {expectedReturnAt !== null && (
        <Fact
          label={share.isOverdue || end ? 'Was due back' : 'Plans to be back'}
          value={formatTime(expectedReturnAt, nowMs)}
        />
      )}
      <Fact label="Last contact" value={formatTime(lastContactAt, nowMs)} />
      {end && <Fact label="Link expires" value={formatTime(end.expiresAt, nowMs)} />}
    </dl>
  );
}

function Fact({ label, value }: { label: string; value: string }): VNode {
  return (
    <div>
      <dt>{label}</dt>
      <dd>{value}</dd>
    </div>
  );
}
