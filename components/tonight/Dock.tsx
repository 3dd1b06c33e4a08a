import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UndoBar, useDrinkDeed } from '@/components/drinks/UndoBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { FOOTER } from '@/constants/wording/safety';
import { useAfterFrame } from '@/hooks/useAfterFrame';
import { useAppState } from '@/hooks/useAppState';
import { usePaint } from '@/hooks/usePaint';
import { latestLogs } from '@/lib/store/state';

/** Stays under the thumb while the rest of Tonight scrolls. Undo shares the footer's line. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const paint = usePaint();
  const nightId = useAppState((state) => latestLogs(state).at(-1)?.night.id);
  const deed = useAfterFrame(useDrinkDeed(nightId));
  const footer = (
    <Text
      testID="footer"
      variant="caption"
      tone="onGroundFaint"
      maxFontSizeMultiplier={1.5}
      style={!deed && styles.alone}
    >
      {FOOTER}
    </Text>
  );
  return (
    <View testID="dock" style={[styles.dock, paint.border.groundFill]}>
      {deed ? (
        <UndoBar onGround deed={deed}>
          {footer}
        </UndoBar>
      ) : (
        footer
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: SPACE.lg, borderTopWidth: 1 },
  alone: { paddingVertical: 6, textAlign: 'center' },
});
