import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  disabled?: boolean;
  testID?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Equal boxes on one line, which wrap when large text would otherwise break inside a word. */
export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  // Just under the whole line, so that rounding alone never wraps it.
  const share = { minWidth: `${99.8 / options.length}%` } as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <View key={option.label} style={[styles.cell, share]}>
          <OptionBox
            {...option}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

interface BoxProps extends Option<unknown> {
  chosen: boolean;
  onPress: () => void;
}

function OptionBox({ label, caption, disabled, testID, chosen, onPress }: BoxProps): ReactElement {
  const { colors } = useTheme();
  const look = chosen
    ? { borderColor: colors.accent, backgroundColor: colors.accentFill }
    : { borderColor: colors.fill, backgroundColor: colors.fill };
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      {...{ disabled, testID, onPress }}
      style={[styles.option, look, disabled && styles.disabled]}
    >
      <Text variant="row" tone={chosen ? 'text' : 'second'} centered>
        {label}
      </Text>
      {caption && (
        <Text variant="caption" tone="faint" centered>
          {caption}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { flexGrow: 1, flexShrink: 1, padding: SPACE.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
  },
  disabled: { opacity: 0.4 },
});
