import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/types/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT = MaterialIcons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorName;
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** Always beside words or inside a labelled control, so screen readers skip it. */
export function Icon({ name, size = 22, tone = 'accent', color, style }: Props): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden {...{ name, size, style }} color={color ?? colors[tone]} />;
}

interface BadgeProps extends Props {
  fill?: ColorName;
  round?: boolean;
}

export function IconBadge({
  size = 38,
  fill = 'accentFill',
  round,
  ...icon
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: round ? RADIUS.round : RADIUS.field };
  return (
    <View style={[styles.badge, shape, { backgroundColor: colors[fill] }]}>
      <Icon {...icon} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
