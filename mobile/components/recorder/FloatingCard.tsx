import { FLOATING_SHADOW } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '../ui/Card';

/** A card over the map. */
export function FloatingCard({ style, ...props }: ViewProps): ReactElement {
  return <Card style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({ card: { boxShadow: FLOATING_SHADOW } });
