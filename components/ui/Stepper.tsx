import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { toThousandths } from '@/lib/format/numbers';
import { within, type Range } from '@/lib/format/units';
import { Button } from './Button';
import { SpokenText } from './Text';

interface Props {
  label: string;
  value: number;
  range: Range;
  step: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
  testID: string;
}

const REPEAT_MS = 140;

/** Counts in whole thousandths, because adding 0.005 again and again drifts past the limit. */
export function Stepper({
  label,
  value,
  range,
  step,
  format,
  onChange,
  testID,
}: Props): ReactElement {
  const [held, setHeld] = useState<1 | -1 | null>(null);
  const stepped = (direction: number): number =>
    (toThousandths(value) + direction * toThousandths(step)) / 1000;

  const repeat = useEffectEvent((direction: number) => {
    if (within(stepped(direction), range)) onChange(stepped(direction));
    else setHeld(null);
  });
  useEffect(() => {
    if (held === null) return undefined;
    const timer = setInterval(() => repeat(held), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  const button = (direction: 1 | -1): ReactElement => (
    <Button
      iconOnly
      icon={direction > 0 ? 'add' : 'remove'}
      label={direction > 0 ? COMMON.raise(label) : COMMON.lower(label)}
      testID={`${testID}-${direction > 0 ? 'up' : 'down'}`}
      disabled={!within(stepped(direction), range)}
      onPress={() => onChange(stepped(direction))}
      onLongPress={() => setHeld(direction)}
      onPressOut={() => setHeld(null)}
    />
  );

  return (
    <View style={styles.stepper}>
      {button(-1)}
      <SpokenText testID={testID} variant="number" centered>
        {format(value)}
      </SpokenText>
      {button(1)}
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
});
