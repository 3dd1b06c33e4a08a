import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '@/constants/theme';
import { useTapShield } from '@/hooks/useTapShield';
import { haptics } from '@/lib/device/haptics';
import { spaceBarPress } from './access';
import { noteTap } from './lastTapped';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** The tap itself moves nothing. Any other raises the tap shield, as does each save. */
  inPlace?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: a thumb-sized target that shows and feels the press. */
export function Tappable({
  onPress,
  inPlace,
  style,
  role = 'button',
  ...props
}: TappableProps): ReactElement {
  const shield = useTapShield();
  const self = useRef<View>(null);
  return (
    <Pressable
      ref={self}
      role={role}
      onPress={() => {
        haptics.tap();
        noteTap(self);
        if (!inPlace) shield.raise();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(role !== 'button' && !props.disabled && spaceBarPress(onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.65 },
});
