import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Problem } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { SETTINGS } from '@/constants/wording/settings';
import { useActions, useProfile } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { BAC_SYMBOL } from '@/lib/format/numbers';

const UNIT_OPTIONS = (['pct', 'permille'] as const).map((unit) => ({
  value: unit,
  label: `${BAC_SYMBOL[unit]} (${SETTINGS.unitCaptions[unit]})`,
  testID: `unit-${unit}`,
}));

const CLOCK_OPTIONS = [
  { value: true, label: SETTINGS.clock24, testID: 'clock-24' },
  { value: false, label: SETTINGS.clock12, testID: 'clock-12' },
];

export function DisplayChoices(): ReactElement {
  const profile = useProfile();
  const { updateProfile } = useActions();
  const unit = useSave();
  const clock = useSave();
  return (
    <Card padded>
      <Section title={SETTINGS.unit}>
        <Choice
          label={SETTINGS.unit}
          options={UNIT_OPTIONS}
          value={profile.displayUnit}
          onChange={(displayUnit) => unit.save(() => updateProfile({ displayUnit }))}
        />
        <Problem>{unit.problem}</Problem>
      </Section>
      <Section title={SETTINGS.clock}>
        <Choice
          label={SETTINGS.clock}
          options={CLOCK_OPTIONS}
          value={profile.clock24}
          onChange={(clock24) => clock.save(() => updateProfile({ clock24 }))}
        />
        <Problem>{clock.problem}</Problem>
      </Section>
    </Card>
  );
}
