import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SIGNAL } from '@/constants/wording/tonight';

export function CurrentEstimate({ bac, testID }: { bac: string; testID: string }): ReactElement {
  return (
    <View accessible testID={testID} style={styles.figure}>
      <Text variant="caption" tone="faint">{`${SIGNAL.estimated} `}</Text>
      <Text variant="headline">{bac}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
