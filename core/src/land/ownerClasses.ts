import type { OwnerClass } from '../api/land';

interface OwnerClassStyle {
  /** For the legend. */
  label: string;
  /** For the card's overline, and the title of a parcel without a name. */
  title: string;
  /** Completes "You’re on …". */
  phrase: string;
  color: string;
}

/** In legend order. */
export const OWNER_CLASSES: Record<OwnerClass, OwnerClassStyle> = {
  forest_service: {
    label: 'Forest Service',
    title: 'Forest Service land',
    phrase: 'Forest Service land',
    color: '#7CC47A',
  },
  blm: { label: 'BLM', title: 'BLM land', phrase: 'BLM land', color: '#F7D548' },
  national_park: {
    label: 'National park',
    title: 'National park land',
    phrase: 'national park land',
    color: '#C58BD6',
  },
  wildlife_refuge: {
    label: 'Wildlife refuge',
    title: 'Wildlife refuge',
    phrase: 'wildlife refuge land',
    color: '#3FB58F',
  },
  other_federal: {
    label: 'Other federal',
    title: 'Federal land',
    phrase: 'federal land',
    color: '#CDA56E',
  },
  military: {
    label: 'Military',
    title: 'Military land',
    phrase: 'military land',
    color: '#F283B0',
  },
  tribal: { label: 'Tribal', title: 'Tribal land', phrase: 'tribal land', color: '#F79A3E' },
  state: { label: 'State', title: 'State land', phrase: 'state land', color: '#8494F2' },
  local: {
    label: 'Local',
    title: 'Local government land',
    phrase: 'local government land',
    color: '#5FB8AE',
  },
  nonprofit: {
    label: 'Non-profit',
    title: 'Non-profit land',
    phrase: 'non-profit land',
    color: '#B4C452',
  },
  private: { label: 'Private', title: 'Private land', phrase: 'private land', color: '#B08E84' },
  unknown: {
    label: 'Other or unknown',
    title: 'Other or unknown owner',
    phrase: 'land with an unclear owner',
    color: '#A9AFAB',
  },
};
