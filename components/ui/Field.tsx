import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { KeptInView } from './FormScroll';
import { SpokenText, Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Marks the input as right. */
  matched?: boolean;
  /** Beside the box: a choice of unit. */
  beside?: ReactNode;
}

interface FrameProps extends FieldFrameProps {
  inUse: boolean;
  /** Under it all: a picker. */
  below?: ReactNode;
  children: ReactNode;
}

/** A label over a filled box, with the hint or the error beneath. */
export function FieldFrame(props: FrameProps): ReactElement {
  const { label, hint, error, matched, beside, inUse, below, children } = props;
  const { colors } = useTheme();
  const borderColor = error ? colors.danger : matched ? colors.success : colors.outline;
  return (
    <KeptInView when={inUse} style={styles.field}>
      <Text variant="label" tone="faint">
        {label}
      </Text>
      <View style={styles.line}>
        <View style={[styles.box, { backgroundColor: colors.fill, borderColor }]}>{children}</View>
        {beside && <View style={styles.beside}>{beside}</View>}
      </View>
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
      {below}
    </KeptInView>
  );
}

type Props = FieldFrameProps & TextInputProps & { suffix?: string };

export function Field({
  label,
  hint,
  error,
  matched,
  beside,
  suffix,
  onBlur,
  ...input
}: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const [inUse, setInUse] = useState(false);
  return (
    <FieldFrame {...{ label, hint, error, matched, beside, inUse }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        // What is typed here is private: keep it from autofill and the keyboard's suggestions.
        autoComplete="off"
        autoCorrect={false}
        // Also gives iOS's number pad a Done button, which it otherwise lacks.
        enterKeyHint="done"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.faint}
        style={[styles.input, { color: colors.text }]}
        onFocus={() => setInUse(true)}
        onBlur={(event) => {
          setInUse(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {suffix && (
        <Text variant="row" tone="faint" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  beside: { flex: 1 },
  input: {
    ...TYPE.strong,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  suffix: { paddingHorizontal: SPACE.md },
});
