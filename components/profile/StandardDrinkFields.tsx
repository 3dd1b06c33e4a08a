import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { AmountField } from '@/components/ui/AmountField';
import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { RANGES } from '@/constants/limits';
import { REGIONS } from '@/constants/regions';
import { PROFILE } from '@/constants/wording/profile';
import { useRegion } from '@/hooks/useRegion';
import { readAmount, storedAmount, type Amount } from '@/lib/format/amount';
import { formatAmount } from '@/lib/format/numbers';

export interface StandardDrinkForm {
  standardDrink: Amount<'g'>;
  /** The size that was set or last tapped, which an empty field leaves in place. */
  chosenGrams: number;
}

export function standardDrinkFormOf(grams: number): StandardDrinkForm {
  return { standardDrink: storedAmount(grams, 'g'), chosenGrams: grams };
}

/** Undefined while the field is invalid. */
export function readStandardDrink(form: StandardDrinkForm): number | undefined {
  const { value, problem } = readAmount(form.standardDrink, RANGES.standardDrinkGrams);
  return problem === 'empty' ? form.chosenGrams : value;
}

/** Shared by the profile and by Settings, each of which provides the form. */
export function StandardDrinkFields(): ReactElement {
  const { control, setValue } = useFormContext<StandardDrinkForm>();
  const [standardDrink, chosenGrams] = useWatch({
    control,
    name: ['standardDrink', 'chosenGrams'],
  });
  const localGrams = REGIONS[useRegion()].standardDrinkGrams;
  const sizes = new Map(PROFILE.standardSizes);
  if (localGrams) sizes.set(localGrams, PROFILE.ownRegion);

  function choose(grams: number): void {
    setValue('standardDrink', storedAmount(grams, 'g'));
    setValue('chosenGrams', grams);
  }

  return (
    <>
      <Section title={PROFILE.standardDrink} hint={PROFILE.standardDrinkWhy}>
        <Choice
          label={PROFILE.standardDrink}
          options={[...sizes]
            .sort(([a], [b]) => a - b)
            .map(([grams, caption]) => ({
              value: grams,
              label: formatAmount(grams, 'g'),
              caption,
              testID: `standard-${grams}`,
            }))}
          value={readStandardDrink({ standardDrink, chosenGrams })}
          onChange={choose}
        />
      </Section>
      <AmountField
        amount={standardDrink}
        onChange={(amount) => setValue('standardDrink', amount)}
        label={PROFILE.standardDrinkGrams}
        range={RANGES.standardDrinkGrams}
        whenEmpty={chosenGrams}
        testID="standard-grams"
      />
    </>
  );
}
