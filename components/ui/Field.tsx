import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TARGET, TYPE } from '@/constants/theme';
import { usePaint } from '@/hooks/usePaint';
import { useTheme } from '@/hooks/useTheme';
import { KeptInView } from './FormScroll';
import { SpokenText, Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Marks the input as right. */
  matched?: boolean;
  /** It was not there when its sheet opened, so it scrolls into view. */
  appears?: boolean;
  /** Beside the box: a choice of unit. */
  beside?: ReactNode;
  /** Under the hint or the error, and kept in view with them. */
  under?: ReactNode;
}

interface FrameProps extends FieldFrameProps {
  inUse: boolean;
  /** Under it all: a picker. */
  below?: ReactNode;
  children: ReactNode;
}

/** A label over a filled box, with the hint or the error beneath. */
export function FieldFrame(props: FrameProps): ReactElement {
  const { label, hint, error, matched, appears, beside, inUse, children } = props;
  const paint = usePaint();
  const border = paint.border[error ? 'danger' : matched ? 'success' : 'outline'];
  const box = (
    <View style={[styles.box, paint.fill.fill, border, !!beside && styles.shared]}>{children}</View>
  );
  return (
    <KeptInView inUse={inUse} appears={appears} style={styles.field}>
      <Text variant="label" tone="faint">
        {label}
      </Text>
      {beside ? (
        <View style={styles.line}>
          {box}
          {beside}
        </View>
      ) : (
        box
      )}
      {error ? (
        <SpokenText role="alert" variant="caption" tone="danger">
          {error}
        </SpokenText>
      ) : (
        hint && (
          <Text variant="caption" tone="faint">
            {hint}
          </Text>
        )
      )}
      {props.under}
      {props.below}
    </KeptInView>
  );
}

type InputProps = TextInputProps & { suffix?: string };

function Input({ suffix, ...input }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <>
      <TextInput
        // What is typed here is private: keep it from autofill and the keyboard's suggestions.
        autoComplete="off"
        autoCorrect={false}
        // Also gives iOS's number pad a Done button, which it otherwise lacks.
        enterKeyHint="done"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.faint}
        style={[styles.input, { color: colors.text }]}
        {...input}
      />
      {suffix && (
        <Text variant="row" tone="faint" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </>
  );
}

interface Props extends FieldFrameProps, InputProps {
  /** What differs for a second input in the same box. */
  second?: InputProps;
}

export function Field(props: Props): ReactElement {
  const { label, hint, error, matched, appears, beside, under, second, onBlur, ...first } = props;
  const paint = usePaint();
  const [inUse, setInUse] = useState(false);
  const input: InputProps = {
    'aria-label': label,
    accessibilityHint: error ?? hint,
    onFocus: () => setInUse(true),
    onBlur: (event) => {
      setInUse(false);
      onBlur?.(event);
    },
    ...first,
  };
  return (
    <FieldFrame {...{ label, hint, error, matched, appears, beside, under, inUse }}>
      <Input aria-invalid={Boolean(error)} {...input} />
      {second && <View style={[styles.partition, paint.fill.outline]} />}
      {second && <Input aria-invalid={Boolean(error)} {...input} {...second} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACE.sm },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field, borderWidth: 1 },
  partition: { width: 1, alignSelf: 'stretch' },
  shared: { flex: 1 },
  input: {
    ...TYPE.strong,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  suffix: { paddingHorizontal: SPACE.md },
});
