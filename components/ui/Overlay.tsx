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
import { SPACE } from '@/constants/theme';
import { useTapShield } from '@/hooks/useTapShield';
import { useTheme } from '@/hooks/useTheme';
import { rescueFocus } from './keyboardAccess';
import { TapShield } from './TapShield';

/** How to close each layer of the current Modal, the topmost last. */
const Closers = createContext<Set<() => void> | null>(null);

/**
 * One Modal for any number of layers. iOS can freeze when Modals are stacked or swapped, so a
 * sheet's dialog, or its next step, shares the Modal that is already up.
 */
export function OverlayHost({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return use(Closers) ? children : <ModalHost label={label}>{children}</ModalHost>;
}

function ModalHost({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [closers] = useState(() => new Set<() => void>());
  const shieldScreen = useTapShield();
  useEffect(() => () => shieldScreen(), [shieldScreen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => [...closers].at(-1)?.()}
    >
      {/* On Android a Modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Closers value={closers}>{children}</Closers>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface LayerProps {
  placement: 'flex-end' | 'center';
  hidden?: boolean;
  /** Called by Back, Escape and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

export function OverlayLayer({ placement, hidden, onClose, children }: LayerProps): ReactElement {
  const closers = use(Closers);
  const layer = useRef<View>(null);
  const { top } = useSafeAreaInsets();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (hidden) return undefined;
    const closer = (): void => close();
    closers?.add(closer);
    rescueFocus(layer.current);
    return () => void closers?.delete(closer);
  }, [closers, hidden]);

  return (
    <View
      ref={layer}
      tabIndex={-1}
      style={[
        styles.layer,
        { justifyContent: placement, paddingTop: top + SPACE.sm },
        hidden && styles.hidden,
      ]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      {children}
      {!hidden && <TapShield />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  hidden: { display: 'none' },
});
