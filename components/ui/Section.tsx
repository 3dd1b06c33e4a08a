import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  onGround?: boolean;
  children: ReactNode;
}

/** A label in capitals over whatever it names. */
export function Section({ title, hint, onGround, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        tone={onGround ? 'onGroundFaint' : 'faint'}
        style={onGround && styles.onGround}
      >
        {title}
      </Text>
      {children}
      {hint && (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function Passages({ of }: { of: readonly { title: string; text: string }[] }): ReactNode {
  return of.map(({ title, text }) => (
    <Section key={title} title={title}>
      <Text tone="second">{text}</Text>
    </Section>
  ));
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  onGround: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
});
