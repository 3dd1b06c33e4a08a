import { useEffect, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { LARGEST_TEXT, TYPE } from '@/constants/theme';
import { usePaint } from '@/hooks/usePaint';
import { announce } from '@/lib/device/announce';
import type { ColorName } from '@/types/theme';

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof TYPE;
  tone?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...props
}: Props): ReactElement {
  const paint = usePaint();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, LARGEST_TEXT / TYPE[variant].fontSize)}
      style={[styles.text, styles[variant], centered && styles.centered, paint.ink[tone], style]}
      {...props}
    />
  );
}

/** Text that a screen reader speaks when it appears and each time that it changes. */
export function SpokenText(props: Props & { children: string }): ReactElement {
  useEffect(() => announce(props.children), [props.children]);
  return <Text role="status" {...props} />;
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
