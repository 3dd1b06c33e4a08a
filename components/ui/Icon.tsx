import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePaint } from '@/hooks/usePaint';
import type { ColorName } from '@/types/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT = MaterialIcons.font;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorName;
  style?: StyleProp<TextStyle>;
}

/**
 * Always beside words or inside a labelled control, so screen readers skip it. One text view: the
 * root has loaded the font, which the library's two wrappers would each time see to.
 */
export function Icon({ name, size = 22, tone = 'accent', style }: Props): ReactElement {
  const paint = usePaint();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, paint.ink[tone], { fontSize: size }, style]}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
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
  const paint = usePaint();
  const shape = { width: size, height: size, borderRadius: round ? RADIUS.round : RADIUS.field };
  return (
    <View style={[styles.badge, shape, paint.fill[fill]]}>
      <Icon {...icon} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialIcons.getFontFamily() },
  badge: { alignItems: 'center', justifyContent: 'center' },
});
