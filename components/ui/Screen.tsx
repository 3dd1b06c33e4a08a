import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A tab's frame: straight on the ground, clear of the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: top }]}>{children}</View>;
}

interface ScrollProps {
  /** A change of this is news at the top of the screen, which is then scrolled into view. */
  backToTopOn?: string;
  children: ReactNode;
}

/** The scrolling part of a screen. Its title scrolls too, to leave small phones some room. */
export function ScreenScroll({ backToTopOn, children }: ScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated });
  }, [backToTopOn, animated]);

  return (
    // A sheet's taps pass through its ancestors, even out of a Modal.
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface TitleProps {
  icon: IconName;
  title: string;
  action?: ReactNode;
}

export function ScreenTitle({ icon, title, action }: TitleProps): ReactElement {
  return (
    <View style={styles.titleLine}>
      <Icon name={icon} size={26} tone="onGround" />
      <Text role="heading" aria-level={1} variant="title" tone="onGround" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
    minHeight: TARGET,
    marginTop: SPACE.xs,
  },
  title: { flexGrow: 1 },
});
