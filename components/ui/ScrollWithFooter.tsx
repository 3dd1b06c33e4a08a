import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePaint } from '@/hooks/usePaint';
import { FormScroll } from './FormScroll';
import { Problem } from './Note';

export interface ScrollWithFooterProps {
  /** Pinned under the scrolling part, and above the keyboard. */
  footer?: ReactNode;
  problem?: string;
  children: ReactNode;
}

/** The inside of a sheet or a panel. */
export function ScrollWithFooter({
  footer,
  problem,
  children,
}: ScrollWithFooterProps): ReactElement {
  const paint = usePaint();
  return (
    <>
      <FormScroll style={styles.content}>{children}</FormScroll>
      {footer && (
        <View style={[styles.footer, paint.border.divider]}>
          <Problem>{problem}</Problem>
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
  },
});
