import type { ReactElement } from 'react';

import type { MapInspector } from '../../lib/layers/useMapInspector';
import { AlertsAtPointCard, FireCard } from '../alerts/AlertCards';
import { LandCard } from '../land/LandCard';

interface SelectionCardProps {
  inspector: MapInspector;
  /** The home indicator's height, on a screen without a tab bar. */
  bottomInset?: number;
}

/** The card of the selected land, fire or alerts. */
export function SelectionCard({
  inspector: { selection, clearSelection, setCardHeight },
  bottomInset = 0,
}: SelectionCardProps): ReactElement | null {
  if (!selection) return null;
  const hostProps = { bottomInset, onClose: clearSelection, onHeightChange: setCardHeight };
  switch (selection.layer) {
    case 'land':
      return <LandCard {...hostProps} selection={selection} />;
    case 'wildfires':
      return <FireCard {...hostProps} fire={selection.fire} />;
    case 'alerts':
      return <AlertsAtPointCard {...hostProps} alerts={selection.alerts} />;
  }
}
