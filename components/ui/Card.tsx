import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePaint } from '@/hooks/usePaint';
import type { ColorName } from '@/types/theme';

interface Props extends ViewProps {
  fill?: ColorName;
  padded?: boolean;
}

export function Card({ fill = 'card', padded, style, ...props }: Props): ReactElement {
  const paint = usePaint();
  return (
    <View style={[styles.card, padded && styles.padded, paint.fill[fill], style]} {...props} />
  );
}

export function Divider({ indent }: { indent: number }): ReactElement {
  const paint = usePaint();
  return <View style={[styles.divider, paint.fill.divider, { marginLeft: indent }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  divider: { height: 1 },
});
