import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { AmountField } from '@/components/ui/AmountField';
import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { PROFILE } from '@/constants/wording/profile';
import { readAmount, storedAmount, type Amount } from '@/lib/format/amount';
import { formatAmount } from '@/lib/format/numbers';
import { DEFAULTS, RANGES } from '@/lib/night/limits';

export interface StandardDrinkForm {
  standardDrink: Amount<'g'>;
}

/** The field is optional: left empty, it means the default. */
export function readStandardDrink({ standardDrink }: StandardDrinkForm): number {
  return readAmount(standardDrink, RANGES.standardDrinkGrams).value ?? DEFAULTS.standardDrinkGrams;
}

/** Shared by the profile and by Settings, each of which provides the form. */
export function StandardDrinkFields(): ReactElement {
  const { control, setValue } = useFormContext<StandardDrinkForm>();
  const amount = useWatch({ control, name: 'standardDrink' });
  return (
    <>
      <Section title={PROFILE.standardDrink} hint={PROFILE.standardDrinkWhy}>
        <Choice
          label={PROFILE.standardDrink}
          options={PROFILE.standardSizes.map(({ grams, where }) => ({
            value: grams,
            label: formatAmount(grams, 'g'),
            caption: where,
            testID: `standard-${grams}`,
          }))}
          value={readAmount(amount, RANGES.standardDrinkGrams).value}
          onChange={(grams) =>
            setValue('standardDrink', storedAmount(grams, 'g'), { shouldValidate: true })
          }
        />
      </Section>
      <AmountField
        control={control}
        name="standardDrink"
        label={PROFILE.standardDrinkGrams}
        range={RANGES.standardDrinkGrams}
        whenEmpty={DEFAULTS.standardDrinkGrams}
        testID="standard-grams"
      />
    </>
  );
}
