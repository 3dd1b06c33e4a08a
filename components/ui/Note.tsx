import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { ColorName } from '@/types/theme';
import { Icon, type IconName } from './Icon';
import { SpokenText, Text } from './Text';

interface Props {
  icon?: IconName;
  tone?: ColorName;
  spoken?: boolean;
  children: string;
}

export function Note({
  icon = 'info-outline',
  tone = 'second',
  spoken,
  children,
}: Props): ReactElement {
  const Words = spoken ? SpokenText : Text;
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} tone={tone} />
      <Words variant="row" tone={tone}>
        {children}
      </Words>
    </View>
  );
}

/** A failure, seen and heard. Renders nothing without one. */
export function Problem({ children }: { children: string | undefined }): ReactNode {
  return children ? (
    <Note icon="error-outline" tone="danger" spoken>
      {children}
    </Note>
  ) : null;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, flexShrink: 1 },
});
