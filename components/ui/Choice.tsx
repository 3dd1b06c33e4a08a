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

export function Choice<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const look = chosen
          ? { borderColor: colors.accent, backgroundColor: colors.accentFill }
          : { borderColor: colors.fill, backgroundColor: colors.fill };
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.option, look, option.disabled && styles.disabled]}
          >
            <Text variant="row" tone={chosen ? 'text' : 'second'} centered>
              {option.label}
            </Text>
            {option.caption && (
              <Text variant="caption" tone="faint" centered>
                {option.caption}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACE.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 2,
  },
  disabled: { opacity: 0.4 },
});
