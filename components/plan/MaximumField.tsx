import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { SpokenText, Text } from '@/components/ui/Text';
import { STEPS } from '@/constants/limits';
import { PLAN } from '@/constants/wording/plan';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  maxBacPct: number;
  /** Takes the place of the hint. */
  warning?: string;
  onChange: (maxBacPct: number) => void;
}

export function MaximumField({ maxBacPct, warning, onChange }: Props): ReactElement {
  const format = useFormat();
  return (
    <Section title={PLAN.maximum}>
      <Stepper
        label={PLAN.maximum}
        testID="plan-max"
        value={maxBacPct}
        steps={STEPS.maxBacPct}
        format={format.bac}
        onChange={onChange}
      />
      <View style={styles.lines}>
        <Text testID="plan-meaning" variant="row" tone="second">
          {PLAN.meaning(maxBacPct)}
        </Text>
        {warning ? (
          <SpokenText variant="row" tone="danger">
            {warning}
          </SpokenText>
        ) : (
          <Text variant="caption" tone="faint">
            {PLAN.maximumHint}
          </Text>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Room for the longer wording, so that the stepper does not move under a finger.
  lines: { gap: 2, minHeight: 58 },
});
