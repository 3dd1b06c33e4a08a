import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { AmountField } from '@/components/ui/AmountField';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { RANGES } from '@/constants/limits';
import { DRINKS } from '@/constants/wording/drinks';
import { SERVING_NAMES } from '@/constants/wording/servings';
import { VOLUME_UNITS } from '@/lib/format/units';
import { nameFits } from '@/lib/night/drinkNames';
import type { DrinkForm } from './drinkForm';

const SHARE_OPTIONS = [...DRINKS.shares].map(([value, label]) => ({
  value,
  label,
  testID: `share-${value * 100}`,
}));

export function DrinkFields({ control }: { control: Control<DrinkForm> }): ReactElement {
  const { field: name } = useController({ control, name: 'name' });
  const { field: share } = useController({ control, name: 'share' });
  return (
    <>
      <Field
        label={DRINKS.name}
        testID="drink-name"
        placeholder={SERVING_NAMES.unnamed}
        value={name.value}
        onChangeText={name.onChange}
        error={nameFits(name.value) ? undefined : DRINKS.nameTooLong}
      />
      <AmountField
        control={control}
        name="volume"
        label={DRINKS.volume}
        range={RANGES.volumeMl}
        units={VOLUME_UNITS}
        testID="drink-volume"
      />
      <AmountField
        control={control}
        name="abv"
        label={DRINKS.abv}
        range={RANGES.abvPct}
        testID="drink-abv"
      />
      <Section title={DRINKS.share}>
        <Choice
          label={DRINKS.share}
          options={SHARE_OPTIONS}
          value={share.value}
          onChange={share.onChange}
        />
      </Section>
    </>
  );
}
