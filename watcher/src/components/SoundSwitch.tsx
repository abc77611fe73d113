import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

import { startAlarmSound } from '../alarmSound';

const SAMPLE_DURATION_MS = 500;

export function SoundSwitch({ isSos }: { isSos: boolean }): VNode {
  const contextRef = useRef<AudioContext | null>(null);
  const [isOn, setIsOn] = useState(false);

  useLayoutEffect(() => {
    if (!isOn || !isSos || !contextRef.current) return undefined;
    return startAlarmSound(contextRef.current);
  }, [isOn, isSos]);

  function toggleSound(): void {
    setIsOn(!isOn);
    if (isOn) return;
    // A browser lets a page make sound only after it has done so in response to a tap.
    contextRef.current ??= new AudioContext();
    setTimeout(startAlarmSound(contextRef.current), SAMPLE_DURATION_MS);
  }

  return (
    <section class={isOn && isSos ? 'card sounding' : 'card'}>
      <label class="row">
        <span>
          <strong>Sound an alarm on SOS</strong>
          <small>Keep this page open, with your screen and ringer on.</small>
        </span>
        <input type="checkbox" role="switch" checked={isOn} onChange={toggleSound} />
      </label>
      {!isSos && <small>{SOS_DISCLAIMER}</small>}
    </section>
  );
}
