import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TYPE } from '@/constants/theme';
import { Text } from './Text';

const LARGE_LINE = 1.4 * TYPE.body.lineHeight;

/** An unseen line that says whether text is much enlarged. Android's scale is not a plain factor. */
export function LargeTextProbe({ onChange }: { onChange: (large: boolean) => void }): ReactElement {
  return (
    <Text
      accessible={false}
      importantForAccessibility="no"
      onLayout={({ nativeEvent }) => onChange(nativeEvent.layout.height > LARGE_LINE)}
      style={styles.probe}
    >
      {'\u00a0'}
    </Text>
  );
}

const styles = StyleSheet.create({
  probe: { position: 'absolute', pointerEvents: 'none' },
});
