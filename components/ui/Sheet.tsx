import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type Text as NativeText } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN, MOTION_MS, RADIUS, SPACE } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { usePaint } from '@/hooks/usePaint';
import { ScrollWithFooter, type ScrollWithFooterProps } from './ScrollWithFooter';
import { Button } from './Button';
import { OverlayHost, OverlayLayer } from './Overlay';
import { Text } from './Text';

interface Props extends ScrollWithFooterProps {
  title: string;
  onClose: () => void;
  /** A question that covers the sheet until it is answered. */
  dialog?: ReactNode;
}

const RISE = 48;
const CLOSING = { distance: 90, velocity: 900 };

export function Sheet({ title, onClose, dialog, ...content }: Props): ReactElement {
  const paint = usePaint();
  const { bottom } = useSafeAreaInsets();
  const heading = useRef<NativeText>(null);
  const offset = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_MS.quick })), [offset]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING.distance || velocityY > CLOSING.velocity) scheduleOnRN(onClose);
      else offset.set(withTiming(0, { duration: MOTION_MS.quick }));
    });

  return (
    <OverlayHost label={title}>
      <OverlayLayer
        placement="flex-end"
        heading={heading}
        covered={Boolean(dialog)}
        onClose={onClose}
      >
        <Animated.View
          testID="sheet"
          style={[styles.sheet, paint.fill.card, { paddingBottom: bottom }, position]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View testID="sheet-handle" style={[styles.handle, paint.fill.outline]} />
              <View style={styles.titleLine}>
                <Text ref={heading} role="heading" aria-level={1} variant="title">
                  {title}
                </Text>
                <Button
                  iconOnly
                  icon="close"
                  look="quiet"
                  label={COMMON.close}
                  testID="sheet-close"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollWithFooter {...content} problem={dialog ? undefined : content.problem} />
        </Animated.View>
      </OverlayLayer>
      {dialog}
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    marginTop: SPACE.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADIUS.round },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
