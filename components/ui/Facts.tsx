import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Card } from './Card';
import { Text } from './Text';

/** `false` leaves a line out. */
export type Fact = [name: string, value: string] | false;

export function Facts({ of, testID }: { of: Fact[]; testID?: string }): ReactElement {
  return (
    <Card fill="fill" padded testID={testID}>
      {of
        .filter((fact) => fact !== false)
        .map(([name, value], index) => (
          <View key={index} accessible style={styles.fact}>
            <Text tone="second">{name}</Text>
            <Text variant="row">{value}</Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
