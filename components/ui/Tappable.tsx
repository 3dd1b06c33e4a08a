import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '@/constants/theme';
import { haptics } from '@/lib/device/haptics';
import { spaceBarPress } from './keyboardAccess';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: a thumb-sized target that shows and feels the press. */
export function Tappable({
  onPress,
  style,
  role = 'button',
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => {
        haptics.tap();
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
