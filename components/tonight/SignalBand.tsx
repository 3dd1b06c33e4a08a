import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SpokenText, Text } from '@/components/ui/Text';
import { MOTION_MS, SPACE } from '@/constants/theme';
import { SIGNAL } from '@/constants/wording/tonight';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { countdownUntilMs, isVeryHigh, levelOf } from '@/lib/night/advice';
import { Countdown } from './Countdown';
import { colorOf, wordsOf } from './signalWords';
import { useDeferredTonight, useTonight } from './TonightForecast';

const ICONS = {
  green: 'check-circle',
  amber: 'hourglass-top',
  red: 'block',
  neutral: 'bedtime',
} satisfies Record<string, IconName>;

/** As many characters as fit on one line in the largest type. */
const SHORT_HEADLINE = 16;

export function SignalBand(): ReactElement {
  const tonight = useTonight();
  const { estimate } = tonight;
  const color = colorOf(tonight);
  const { fill, ink } = useTheme().signal[color];
  const { headline, details } = wordsOf(tonight, useFormat());
  const untilMs = countdownUntilMs(estimate);
  const inked = { color: ink };

  return (
    <View testID={`signal-${color}`} style={[styles.band, { backgroundColor: fill }]}>
      <Pulse />
      <View style={styles.headline}>
        <Icon
          name={estimate.reason === 'above_max' ? 'warning' : ICONS[color]}
          size={34}
          style={inked}
        />
        <SpokenText
          testID="signal-headline"
          variant={headline.length > SHORT_HEADLINE ? 'headline' : 'signal'}
          style={inked}
        >
          {headline}
        </SpokenText>
      </View>
      {untilMs !== null && <Countdown leftMs={untilMs - estimate.nowMs} ink={ink} />}
      <Text variant="row" style={inked}>
        {details}
      </Text>
      {isVeryHigh(levelOf(estimate)) && (
        <SpokenText variant="row" style={[styles.emergency, inked, { borderColor: `${ink}55` }]}>
          {SIGNAL.emergency}
        </SpokenText>
      )}
    </View>
  );
}

const FADE = css.keyframes({ from: { opacity: 0.2 }, to: { opacity: 0 } });

/** Marks a change of colour. The colour itself is never animated, so no stalled frame can hide it. */
function Pulse(): ReactNode {
  const color = colorOf(useDeferredTonight());
  const { ink } = useTheme().signal[color];
  const motion = { animationName: FADE, animationDuration: MOTION_MS.calm };
  return (
    !useReducedMotion() && (
      <Animated.View
        key={color}
        testID="signal-pulse"
        style={[styles.pulse, { backgroundColor: ink }, motion]}
      />
    )
  );
}

const styles = StyleSheet.create({
  band: {
    gap: 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    minHeight: 102,
    justifyContent: 'center',
  },
  pulse: { position: 'absolute', inset: 0, opacity: 0 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  emergency: { marginTop: SPACE.xs, paddingTop: SPACE.sm, borderTopWidth: 1 },
});
