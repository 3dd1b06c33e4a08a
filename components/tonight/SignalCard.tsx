import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { EXPLAINER } from '@/constants/wording/explainer';
import { SIGNAL, TONIGHT } from '@/constants/wording/tonight';
import { useFormat } from '@/hooks/useFormat';
import { exceeds } from '@/lib/estimate';
import type { Forecast } from '@/lib/night/forecast';
import { Outlook } from './Outlook';
import { SignalBand } from './SignalBand';

interface Props {
  forecast: Forecast;
  onExplain: () => void;
}

export function SignalCard({ forecast, onExplain }: Props): ReactElement {
  const format = useFormat();
  const { night, estimate, carriedPct } = forecast;
  return (
    <Card testID="signal">
      <SignalBand forecast={forecast} />
      <View style={styles.estimate}>
        <View style={styles.top}>
          <View style={styles.figures}>
            <View accessible testID="current-bac" style={styles.figure}>
              <Text variant="caption" tone="faint">{`${SIGNAL.estimated} `}</Text>
              <Text variant="headline">
                {format.bac(estimate.guidance.currentBacPct, night.maxBacPct)}
              </Text>
            </View>
            <View accessible style={styles.figure}>
              <Text variant="caption" tone="faint">{`${SIGNAL.maximum} `}</Text>
              <Text variant="strong" tone="second" style={styles.maximum}>
                {format.bac(night.maxBacPct)}
              </Text>
            </View>
          </View>
          <Button
            iconOnly
            icon="help-outline"
            look="quiet"
            label={EXPLAINER.title}
            testID="explain"
            onPress={onExplain}
          />
        </View>
        <Outlook forecast={forecast} />
        {exceeds(carriedPct, 0) && (
          <Note icon="history">{TONIGHT.carried(format.bac(carriedPct, 0))}</Note>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  estimate: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  figure: { flexGrow: 1, justifyContent: 'space-between' },
  maximum: { marginBottom: 3 },
});
