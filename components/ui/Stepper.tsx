import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { announce } from '@/lib/device/announce';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  /** Ascending. */
  steps: readonly number[];
  format: (value: number) => string;
  /** For beside a heading. */
  small?: boolean;
  onChange: (value: number) => void;
  testID: string;
}

type Direction = 'up' | 'down';

const REPEAT_MS = 140;

export function Stepper(props: Props): ReactElement {
  const { label, value, steps, format, small, onChange, testID } = props;
  const [held, setHeld] = useState<Direction | null>(null);
  const next = {
    up: steps.find((step) => step > value),
    down: steps.findLast((step) => step < value),
  };

  function step(direction: Direction): void {
    const stepped = next[direction];
    if (stepped === undefined) return setHeld(null);
    onChange(stepped);
    announce(format(stepped));
  }

  const repeat = useEffectEvent(step);
  useEffect(() => {
    if (held === null) return undefined;
    const timer = setInterval(() => repeat(held), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const button = (direction: Direction): ReactElement => (
    <Button
      iconOnly
      inPlace
      look={small ? 'quiet' : 'primary'}
      icon={direction === 'up' ? 'add' : 'remove'}
      label={direction === 'up' ? COMMON.raise(label) : COMMON.lower(label)}
      testID={`${testID}-${direction}`}
      disabled={next[direction] === undefined}
      onPress={() => step(direction)}
      onLongPress={() => setHeld(direction)}
      onPressOut={() => setHeld(null)}
    />
  );

  return (
    <View style={styles.stepper}>
      {button('down')}
      <Text
        role="status"
        testID={testID}
        variant={small ? 'strong' : 'number'}
        centered
        style={styles.value}
      >
        {format(value)}
      </Text>
      {button('up')}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  // Wide enough for any strength, so that the buttons stay under the finger.
  value: { minWidth: 56 },
});
