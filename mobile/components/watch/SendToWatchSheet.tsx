import type { GpxPath } from '@lodgepole/core/gpx/gpxPath';
import { WATCH_KINDS, WATCHES, type WatchKind } from '@lodgepole/core/watch/watches';
import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, type ReactElement, useState } from 'react';

import { useServices } from '../../lib/services';
import { useSetting } from '../../lib/settings/settingsStore';
import { buildWatchFile } from '../../lib/watch/watchFile';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { NumberedList } from '../ui/NumberedList';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';

const FORMAT_NAMES = { fit: 'FIT course', gpx: 'GPX track' };

interface WatchRowProps extends Pick<ComponentProps<typeof ListRow>, 'control' | 'onPress'> {
  kind: WatchKind;
}

function WatchRow({ kind, ...rowProps }: WatchRowProps): ReactElement {
  const { name, format, appName } = WATCHES[kind];
  const subtitle = `${FORMAT_NAMES[format]} for ${appName}`;
  return <ListRow icon="watch-outline" title={name} subtitle={subtitle} {...rowProps} />;
}

interface SendToWatchSheetProps {
  buildPath: () => GpxPath;
  onClose: () => void;
}

export function SendToWatchSheet({ buildPath, onClose }: SendToWatchSheetProps): ReactElement {
  const { clock, haptics, sharing } = useServices();
  const [watchKind, setWatchKind] = useSetting('watchKind');
  const [isChangingWatch, setIsChangingWatch] = useState(false);
  const share = useMutation({
    mutationFn: (kind: WatchKind) =>
      sharing.shareFile(buildWatchFile(kind, buildPath(), new Date(clock.getNowMs()))),
    onError: (error) => console.warn('Watch file export failed', error),
  });

  function selectWatch(kind: WatchKind): void {
    haptics.playEffect('selection');
    setWatchKind(kind);
    setIsChangingWatch(false);
    share.reset();
  }

  if (!watchKind || isChangingWatch) {
    return (
      <Sheet overline="Send to watch" title="Choose your watch" onClose={onClose}>
        <ListGroup>
          {WATCH_KINDS.map((kind) => (
            <WatchRow key={kind} kind={kind} onPress={() => selectWatch(kind)} />
          ))}
        </ListGroup>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Send to watch"
      onClose={onClose}
      footer={
        <Button
          label="Share file"
          icon="share-outline"
          isPending={share.isPending}
          onPress={() => share.mutate(watchKind)}
        />
      }
    >
      <ListGroup>
        <WatchRow
          kind={watchKind}
          control={<TextButton label="Change" onPress={() => setIsChangingWatch(true)} />}
        />
      </ListGroup>
      <NumberedList items={WATCHES[watchKind].instructions} />
      {share.isError ? (
        <Notice
          tone="error"
          title="Couldn’t share the file"
          message="Check your storage and try again."
        />
      ) : (
        <Notice
          tone="neutral"
          title="Check your watch before you go"
          message="Lodgepole can’t tell whether it arrived."
        />
      )}
    </Sheet>
  );
}
