import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { FOOTER } from '@/constants/wording/safety';
import { useTheme } from '@/hooks/useTheme';

/** Stays under the thumb while the rest of Tonight scrolls. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.dock, { borderColor: colors.groundFill }]}>
      {children}
      <Text variant="caption" tone="onGroundFaint" centered>
        {FOOTER}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: 6, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, borderTopWidth: 1 },
});
