import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import app from '@/app.json';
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

  // Pinned, so that on a small phone the boxes are not hidden below the statements.
  const footer = (
    <>
      <Checkbox label={GATE.age} testID="gate-age" checked={ofAge} onChange={setOfAge} />
      <Checkbox
        label={GATE.understand}
        testID="gate-understand"
        checked={understands}
        onChange={setUnderstands}
      />
      <Button label={GATE.continue} testID="gate-continue" disabled={!confirmed} onPress={onPass} />
    </>
  );

  return (
    <Panel footer={footer} problem={declined && !confirmed ? GATE.declined : undefined}>
      <View style={styles.opening}>
        <IconBadge name="shield" size={48} round />
        <Text role="heading" aria-level={1} variant="title" centered>
          {app.expo.name}
        </Text>
        <Text tone="second" centered>
          {GATE.purpose}
        </Text>
      </View>
      <Statements />
      <Button small look="plain" label={GATE.decline} testID="gate-decline" onPress={decline} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.md },
});
