import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/types/theme';

interface Props extends ViewProps {
  fill?: ColorName;
  padded?: boolean;
}

export function Card({ fill = 'card', padded, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, padded && styles.padded, { backgroundColor: colors[fill] }, style]}
      {...props}
    />
  );
}

export function Divider({ indent }: { indent: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { marginLeft: indent, backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  divider: { height: 1 },
});
