import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePaint } from '@/hooks/usePaint';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  /** For screen readers, where the label is a shorthand. */
  spoken?: string;
  testID?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Boxes as small as a thumb allows, for many options or little room. */
  compact?: boolean;
  /** All on one line, unless given. */
  columns?: number;
  /** Choosing shows or hides something, so the boxes may move. */
  rearranges?: boolean;
  onChange: (value: Value) => void;
}

export const COMPACT_GAP = 3;

/** What one gap takes of the narrowest line, in per cent. */
const GAP_SHARE = 3.2;

/** Equal boxes on one line, which wrap when large text would otherwise break inside a word. */
export function Choice<Value>(props: Props<Value>): ReactElement {
  const { label, options, value, compact, columns, rearranges, onChange } = props;
  const perLine = columns ?? options.length;
  const share = (100 - GAP_SHARE * (perLine - 1)) / perLine;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, compact && styles.compact]}>
      {options.map((option) => (
        <OptionBox
          key={option.label}
          {...option}
          minWidth={compact && !columns ? undefined : `${share}%`}
          inPlace={!rearranges}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface BoxProps extends Option<unknown> {
  minWidth?: DimensionValue;
  inPlace: boolean;
  chosen: boolean;
  onPress: () => void;
}

function OptionBox(props: BoxProps): ReactElement {
  const { label, caption, spoken, testID, minWidth, inPlace, chosen, onPress } = props;
  const paint = usePaint();
  const look = chosen
    ? [paint.border.accent, paint.fill.accentFill]
    : [paint.border.fill, paint.fill.fill];
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken}
      {...{ inPlace, testID, onPress }}
      style={[styles.option, look, minWidth !== undefined && { minWidth }]}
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
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  compact: { gap: COMPACT_GAP },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: RADIUS.field,
    borderWidth: 2,
  },
});
