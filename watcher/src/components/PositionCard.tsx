import type { WatcherState } from '@lodgepole/core/api/watcher';
import { formatCoordinates } from '@lodgepole/core/geo/formatCoordinates';
import { formatElevation } from '@lodgepole/core/units/length';
import { formatAge } from '@lodgepole/core/units/time';
import { upperFirst } from 'es-toolkit';
import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';

import { formatTime } from '../formatTime';
import { Icon } from './Icon';

const LOW_BATTERY_LEVEL = 0.2;

interface PositionCardProps {
  share: WatcherState;
  nowMs: number;
}

export function PositionCard({ share, nowMs }: PositionCardProps): VNode | null {
  const { latestFix, lastFixAt, battery, units } = share;
  if (!latestFix || lastFixAt === null) return null;
  return (
    <section class="card" aria-label="Last known location">
      <Coordinates
        text={formatCoordinates(latestFix)}
        caption={`Location at ${formatTime(lastFixAt, nowMs)}`}
      />
      <dl class="metrics">
        <div>
          <dt>Updated</dt>
          <dd>{upperFirst(formatAge(nowMs - Date.parse(lastFixAt)))}</dd>
        </div>
        <div>
          <dt>Accuracy</dt>
          <dd>±{formatElevation(latestFix.accuracyM, units)}</dd>
        </div>
        {battery && (
          <div>
            <dt>{battery.isCharging ? 'Charging' : 'Battery'}</dt>
            <dd class={battery.level <= LOW_BATTERY_LEVEL ? 'critical' : undefined}>
              {Math.round(battery.level * 100)}%
            </dd>
          </div>
        )}
      </dl>
    </section>
  );
}

function Coordinates({ text, caption }: { text: string; caption: string }): VNode {
  const textRef = useRef<HTMLParagraphElement>(null);
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;

  async function copyCoordinates(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      setCopiedText(text);
    } catch {
      // Some in-app browsers have no clipboard access. Selected text can be copied from their menu.
      if (textRef.current) getSelection()?.selectAllChildren(textRef.current);
    }
  }

  return (
    <div class="row">
      <div>
        <p class="overline">{caption}</p>
        <p class="coordinates" ref={textRef}>
          {text}
        </p>
      </div>
      <button
        class="pill-button"
        aria-label={isCopied ? 'Copied' : 'Copy coordinates'}
        onClick={() => void copyCoordinates()}
      >
        <Icon name={isCopied ? 'checkmark' : 'copy'} />
        {isCopied ? 'Copied' : 'Copy'}
      </button>
    </div>
  );
}
