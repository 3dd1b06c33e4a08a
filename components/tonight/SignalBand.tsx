import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SpokenText, Text } from '@/components/ui/Text';
import { MOTION_MS, SPACE } from '@/constants/theme';
import { SIGNAL, SIGNALS } from '@/constants/wording/tonight';
import { useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { Guidance } from '@/lib/estimate';
import { toMs } from '@/lib/format/instants';
import { formatAmount } from '@/lib/format/numbers';
import { plannedEndMsOf } from '@/lib/night/clock';
import { awaitedFitMs, isVeryHigh, type Forecast } from '@/lib/night/forecast';
import type { SignalColor } from '@/types/theme';
import { Countdown } from './Countdown';

const LOOKS: Record<Guidance['state'], { color: SignalColor; icon: IconName }> = {
  fits: { color: 'green', icon: 'check-circle' },
  wait: { color: 'amber', icon: 'hourglass-top' },
  none_before_end: { color: 'red', icon: 'block' },
  above_max: { color: 'red', icon: 'warning' },
};

/** As many characters as fit on one line in the largest type. */
const SHORT_HEADLINE = 16;

export function SignalBand({ forecast }: { forecast: Forecast }): ReactElement {
  const { night, estimate } = forecast;
  const format = useFormat();
  const { standardDrinkGrams } = useProfile();
  const { color, icon } = LOOKS[estimate.guidance.state];
  const { fill, ink } = useTheme().signal[color];
  const fadeMs = useReducedMotion() ? 0 : MOTION_MS.quick;

  const fitMs = awaitedFitMs(estimate);
  const endMs = plannedEndMsOf(night);
  const [headline, reason] = SIGNALS[estimate.reason]({
    standardDrink: formatAmount(standardDrinkGrams, 'g'),
    nextFit: fitMs === null ? null : format.time(fitMs),
    end: endMs === null ? null : format.time(endMs),
  });

  return (
    <Animated.View
      testID={`signal-${color}`}
      style={[
        styles.band,
        {
          backgroundColor: fill,
          transitionProperty: 'backgroundColor',
          transitionDuration: fadeMs,
        },
      ]}
    >
      <View style={styles.headline}>
        <Icon name={icon} size={34} color={ink} />
        <SpokenText
          testID="signal-headline"
          variant={headline.length > SHORT_HEADLINE ? 'headline' : 'signal'}
          style={{ color: ink }}
        >
          {headline}
        </SpokenText>
      </View>
      {fitMs !== null && (
        <Countdown
          fromMs={toMs(night.updatedAt)}
          nowMs={estimate.nowMs}
          untilMs={fitMs}
          ink={ink}
        />
      )}
      <Text variant="row" style={{ color: ink }}>
        {reason}
      </Text>
      {isVeryHigh(estimate) && (
        <SpokenText
          variant="row"
          style={[styles.emergency, { color: ink, borderColor: `${ink}55` }]}
        >
          {SIGNAL.emergency}
        </SpokenText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    minHeight: 112,
    justifyContent: 'center',
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  emergency: { marginTop: SPACE.xs, paddingTop: SPACE.sm, borderTopWidth: 1 },
});
