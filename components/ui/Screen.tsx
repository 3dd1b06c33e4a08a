import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling part of a screen. Its title scrolls too, to leave small phones some room. */
export function ScreenScroll({ ref, children }: ScrollProps): ReactElement {
  return (
    // A sheet's taps pass through its ancestors, even out of a Modal.
    <ScrollView
      ref={ref}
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
    marginBottom: -SPACE.xs,
  },
  title: { flexGrow: 1 },
});
