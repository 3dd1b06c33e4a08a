import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_MS, SPACE } from '@/constants/theme';
import { useTapShield } from '@/hooks/useTapShield';
import { usePaint } from '@/hooks/usePaint';
import { COVERED, moveFocusInto, returnFocusTo, type Focusable } from './access';
import { lastTapped } from './lastTapped';
import { TapShield } from './TapShield';

/** How to close each layer of the current Modal, the topmost last. */
const Closers = createContext<Set<() => void> | null>(null);

/** A phone ignores a move of the focus while a Modal is still coming or going. */
const FOCUS_DELAY_MS = MOTION_MS.quick;

interface HostProps {
  label: string;
  children: ReactNode;
}

/**
 * One Modal for any number of layers. iOS can freeze when Modals are stacked or swapped, so a
 * sheet's dialog, or its next step, shares the Modal that is already up.
 */
export function OverlayHost({ label, children }: HostProps): ReactNode {
  return use(Closers) ? children : <ModalHost label={label}>{children}</ModalHost>;
}

function ModalHost({ label, children }: HostProps): ReactElement {
  const [closers] = useState(() => new Set<() => void>());
  const shield = useTapShield();

  useEffect(() => {
    const opener = lastTapped();
    return () => {
      shield.raise();
      setTimeout(() => returnFocusTo(opener), FOCUS_DELAY_MS);
    };
  }, [shield]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => [...closers].at(-1)?.()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* On Android a Modal is outside the app's own gesture root. */}
        <GestureHandlerRootView style={styles.fill}>
          <Closers value={closers}>{children}</Closers>
          <TapShield />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface LayerProps {
  placement: 'flex-end' | 'center';
  /** Where a screen reader begins. */
  heading: Focusable;
  /** Another layer lies over this one. */
  covered?: boolean;
  /** Called by Back, Escape, a screen reader's escape gesture and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

export function OverlayLayer(props: LayerProps): ReactElement {
  const { placement, heading, covered, onClose, children } = props;
  const paint = usePaint();
  const closers = use(Closers);
  const layer = useRef<View>(null);
  const { top } = useSafeAreaInsets();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (covered) return undefined;
    const closer = (): void => close();
    closers?.add(closer);
    const timer = setTimeout(() => moveFocusInto(layer.current, heading), FOCUS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      closers?.delete(closer);
    };
  }, [closers, covered, heading]);

  return (
    <View
      ref={layer}
      testID="overlay"
      tabIndex={-1}
      collapsable={false}
      onAccessibilityEscape={onClose}
      {...(covered && COVERED)}
      style={[styles.layer, { justifyContent: placement, paddingTop: top + SPACE.sm }]}
    >
      <View
        style={[StyleSheet.absoluteFill, paint.fill.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
