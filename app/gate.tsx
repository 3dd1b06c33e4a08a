import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Statements } from '@/components/safety/Statements';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconBadge } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { GATE } from '@/constants/wording/safety';

export function GateScreen({ onPass }: { onPass: () => void }): ReactElement {
  const [ofAge, setOfAge] = useState(false);
  const [understands, setUnderstands] = useState(false);
  const [declined, setDeclined] = useState(false);
  const confirmed = ofAge && understands;

  function decline(): void {
    setOfAge(false);
    setUnderstands(false);
    setDeclined(true);
  }

  return (
    <Panel
      footer={
        <Button
          label={GATE.continue}
          testID="gate-continue"
          disabled={!confirmed}
          onPress={onPass}
        />
      }
      problem={declined && !confirmed ? GATE.declined : undefined}
    >
      <View style={styles.opening}>
        <IconBadge name="shield" size={64} round />
        <Text role="heading" aria-level={1} variant="title" centered>
          {GATE.title}
        </Text>
      </View>
      <Statements />
      <View style={styles.answers}>
        <Checkbox label={GATE.age} testID="gate-age" checked={ofAge} onChange={setOfAge} />
        <Checkbox
          label={GATE.understand}
          testID="gate-understand"
          checked={understands}
          onChange={setUnderstands}
        />
        <Button small look="plain" label={GATE.decline} testID="gate-decline" onPress={decline} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
  answers: { gap: SPACE.sm },
});
