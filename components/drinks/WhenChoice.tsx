import type { ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { MINUTE_MS } from '@/constants/time';
import { COMMON } from '@/constants/wording/common';
import { DRINKS } from '@/constants/wording/drinks';
import { useFormat } from '@/hooks/useFormat';
import { formatDuration } from '@/lib/format/times';
import type { Range } from '@/lib/format/units';

interface Props {
  /** When the drink may have been had. */
  range: Range;
  active: boolean;
  agoMs: number;
  onChange: (agoMs: number) => void;
}

const OFFSETS_MS = [15, 30, 60].map((minutes) => minutes * MINUTE_MS);

export function WhenChoice({ range, active, agoMs, onChange }: Props): ReactElement {
  const format = useFormat();
  const earlier = OFFSETS_MS.map((offsetMs) => ({
    value: offsetMs,
    label: formatDuration(offsetMs),
    caption: active ? DRINKS.ago : DRINKS.earlier,
    disabled: range.max - offsetMs < range.min,
    testID: `ago-${offsetMs / MINUTE_MS}`,
  }));

  function hint(): string | undefined {
    if (!active) return DRINKS.endedAt(format.time(range.max));
    const someTooEarly = earlier.some(({ disabled }) => disabled);
    return someTooEarly ? DRINKS.beforeStart(format.time(range.min)) : undefined;
  }

  return (
    <Section title={DRINKS.when} hint={hint()}>
      <Choice
        label={DRINKS.when}
        options={[{ value: 0, label: active ? COMMON.now : DRINKS.atEnd }, ...earlier]}
        value={agoMs}
        onChange={onChange}
      />
    </Section>
  );
}
