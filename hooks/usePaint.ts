import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { ColorName, Scheme, Theme } from '@/types/theme';
import { useTheme } from './useTheme';

/** The theme's colours as styles that are made once, not on each render. */
interface Paint {
  ink: Record<ColorName, TextStyle>;
  fill: Record<ColorName, ViewStyle>;
  border: Record<ColorName, ViewStyle>;
}

function paintOf({ colors }: Theme): Paint {
  const each = (property: keyof TextStyle): Record<ColorName, object> => {
    const styles = Object.entries(colors).map(([name, color]) => [name, { [property]: color }]);
    return StyleSheet.create(Object.fromEntries(styles));
  };
  return { ink: each('color'), fill: each('backgroundColor'), border: each('borderColor') };
}

const paints: Partial<Record<Scheme, Paint>> = {};

function paintFor(theme: Theme): Paint {
  return (paints[theme.scheme] ??= paintOf(theme));
}

export function usePaint(): Paint {
  return paintFor(useTheme());
}
