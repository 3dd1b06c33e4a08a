import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgoChoice } from '@/components/ui/AgoChoice';
import { Button } from '@/components/ui/Button';
import { SpokenText, Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { AGO_LABELS } from '@/constants/wording/common';
import { DRINKS } from '@/constants/wording/drinks';
import { useFormat } from '@/hooks/useFormat';
import { formatDuration } from '@/lib/format/times';
import { clamp } from '@/lib/math/range';
import { movesStart, type Placement, type When } from '@/lib/night/placement';

interface Props {
  when: When;
  placement: Placement;
  onChange: (when: When) => void;
}

export function WhenChoice(props: Props): ReactElement {
  return (
    <View style={styles.choice}>
      {props.placement.occasion === 'forgotten' ? (
        <TimeSteps {...props} />
      ) : (
        <HowLongAgo {...props} />
      )}
    </View>
  );
}

function HowLongAgo({ when, placement, onChange }: Props): ReactElement {
  const format = useFormat();
  const { atMs, range } = placement;
  const agoMs = 'agoMs' in when ? when.agoMs : range.max - atMs;

  function outcome(): string {
    if (agoMs === 0) return DRINKS.whenHint;
    const time = format.time(Math.min(atMs, range.max));
    if (atMs > range.max - agoMs) return DRINKS.logsAtLimit(time);
    return movesStart(placement) ? DRINKS.logsAtStart(time) : DRINKS.logsAt(time);
  }

  return (
    <>
      <AgoChoice
        withNow
        label={DRINKS.when}
        agoMs={agoMs}
        onChange={(ms) => onChange({ agoMs: ms })}
      />
      <Text testID="drink-when" role="status" variant="caption" tone={agoMs ? 'text' : 'faint'}>
        {outcome()}
      </Text>
    </>
  );
}

const STEPS = [
  ['earlier', 60],
  ['earlier', 15],
  ['later', 15],
  ['later', 60],
] as const;

function TimeSteps({ placement: { atMs, range }, onChange }: Props): ReactElement {
  const format = useFormat();
  return (
    <>
      <SpokenText testID="drink-when" variant="strong" centered>
        {`${format.date(atMs, 'day')}, ${format.time(atMs)}`}
      </SpokenText>
      <View style={styles.steps}>
        {STEPS.map(([way, minutes]) => {
          const stepMs = minutes * MINUTE_MS;
          const nextMs = clamp(atMs + (way === 'later' ? stepMs : -stepMs), range.min, range.max);
          const label = (way === 'later' ? '+' : '−') + AGO_LABELS[minutes];
          return (
            <Button
              key={label}
              small
              inPlace
              look="quiet"
              label={label}
              aria-label={`${label}, ${DRINKS[way](formatDuration(stepMs))}`}
              testID={`${way}-${minutes}`}
              disabled={nextMs === atMs}
              onPress={() => onChange({ atMs: nextMs })}
              style={styles.step}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  step: { flexGrow: 1, paddingHorizontal: 2 },
});
