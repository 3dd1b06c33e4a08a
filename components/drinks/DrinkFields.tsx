import type { ReactElement } from 'react';
import type { UseFormSetValue } from 'react-hook-form';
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

interface Props {
  values: DrinkForm;
  setValue: UseFormSetValue<DrinkForm>;
}

export function DrinkFields({ values, setValue }: Props): ReactElement {
  const { name, volume, abv, share } = values;
  return (
    <>
      <Field
        label={DRINKS.name}
        testID="drink-name"
        placeholder={SERVING_NAMES.unnamed}
        value={name}
        onChangeText={(text) => setValue('name', text)}
        error={nameFits(name) ? undefined : DRINKS.nameTooLong}
      />
      <AmountField
        amount={volume}
        onChange={(amount) => setValue('volume', amount)}
        label={DRINKS.volume}
        range={RANGES.volumeMl}
        units={VOLUME_UNITS}
        testID="drink-volume"
      />
      <AmountField
        amount={abv}
        onChange={(amount) => setValue('abv', amount)}
        label={DRINKS.abv}
        range={RANGES.abvPct}
        testID="drink-abv"
      />
      <Section title={DRINKS.share}>
        <Choice
          label={DRINKS.share}
          options={SHARE_OPTIONS}
          value={share}
          onChange={(chosen) => setValue('share', chosen)}
        />
      </Section>
    </>
  );
}
