import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Problem } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { SETTINGS } from '@/constants/wording/settings';
import { useActions, useProfile } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { BAC_SYMBOL } from '@/lib/format/numbers';
import { UNITS, VOLUME_UNITS } from '@/lib/format/units';
import type { Preferences } from '@/types/records';

const UNIT_OPTIONS = (['pct', 'permille'] as const).map((unit) => ({
  value: unit,
  label: `${BAC_SYMBOL[unit]} (${SETTINGS.unitCaptions[unit]})`,
  testID: `unit-${unit}`,
}));

const VOLUME_OPTIONS = VOLUME_UNITS.map((unit) => ({
  value: unit,
  label: UNITS[unit].symbol,
  testID: `volume-${unit}`,
}));

const CLOCK_OPTIONS = [
  { value: true, label: SETTINGS.clock24, testID: 'clock-24' },
  { value: false, label: SETTINGS.clock12, testID: 'clock-12' },
];

export function DisplayChoices(): ReactElement {
  return (
    <Card padded>
      <Preference title={SETTINGS.unit} name="displayUnit" options={UNIT_OPTIONS} />
      <Preference title={SETTINGS.volumeUnit} name="volumeUnit" options={VOLUME_OPTIONS} />
      <Preference title={SETTINGS.clock} name="clock24" options={CLOCK_OPTIONS} />
    </Card>
  );
}

interface Props<Name extends keyof Preferences> {
  title: string;
  name: Name;
  options: { value: Preferences[Name]; label: string; testID: string }[];
}

function Preference<Name extends keyof Preferences>(props: Props<Name>): ReactElement {
  const { title, name, options } = props;
  const preferences: Preferences = useProfile();
  const { updateProfile } = useActions();
  const { save, problem } = useSave();
  return (
    <Section title={title}>
      <Choice
        label={title}
        options={options}
        value={preferences[name]}
        onChange={(value) => save(() => updateProfile({ [name]: value }))}
      />
      <Problem>{problem}</Problem>
    </Section>
  );
}
