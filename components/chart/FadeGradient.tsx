import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  id: string;
  /** Opacity at the top and at the bottom. */
  from: number;
  to: number;
}

export function FadeGradient({ id, from, to }: Props): ReactElement {
  const { accent } = useTheme().colors;
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={accent} stopOpacity={from} />
        <Stop offset="1" stopColor={accent} stopOpacity={to} />
      </LinearGradient>
    </Defs>
  );
}
