import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm, useFormState } from 'react-hook-form';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { COMMON } from '@/constants/wording/common';
import { PROFILE } from '@/constants/wording/profile';
import { readAmount, storedAmount, typedAmount, type Amount } from '@/lib/format/amount';
import { RANGES } from '@/lib/night/limits';
import type { Preferences, Sex, WeightUnit } from '@/types/records';
import {
  readStandardDrink,
  StandardDrinkFields,
  type StandardDrinkForm,
} from './StandardDrinkFields';

type Answers = Pick<Preferences, 'weightKg' | 'weightUnit' | 'sex' | 'standardDrinkGrams'>;
type Known = Omit<Answers, 'weightKg' | 'sex'> & Partial<Answers>;

interface ProfileForm extends StandardDrinkForm {
  weight: Amount<WeightUnit>;
  sex: Sex | null;
}

const SEX_OPTIONS = (['female', 'male'] as const).map((sex) => ({
  value: sex,
  label: PROFILE.sexes[sex],
  testID: `profile-sex-${sex}`,
}));

/** In two parts, because set-up puts them in a panel and Settings in a sheet. */
export function useProfileForm(
  { weightKg, weightUnit, sex, standardDrinkGrams }: Known,
  onSave: (answers: Answers) => void,
): { fields: ReactElement; saveButton: ReactElement } {
  const form = useForm<ProfileForm>({
    mode: 'onChange',
    defaultValues: {
      weight:
        weightKg === undefined ? typedAmount('', weightUnit) : storedAmount(weightKg, weightUnit),
      sex: sex ?? null,
      standardDrink: storedAmount(standardDrinkGrams, 'g'),
    },
  });
  const { isValid } = useFormState({ control: form.control });

  function submit(): void {
    const values = form.getValues();
    const { value } = readAmount(values.weight, RANGES.weightKg);
    if (value === undefined || values.sex === null) return;
    onSave({
      weightKg: value,
      weightUnit: values.weight.unit,
      sex: values.sex,
      standardDrinkGrams: readStandardDrink(values),
    });
  }

  const fields = (
    <FormProvider {...form}>
      <AmountField
        control={form.control}
        name="weight"
        label={PROFILE.weight}
        range={RANGES.weightKg}
        units={['kg', 'lb']}
        testID="profile-weight"
      />
      <Section title={PROFILE.sex} hint={PROFILE.sexWhy}>
        <Controller
          control={form.control}
          name="sex"
          rules={{ required: true }}
          render={({ field }) => (
            <Choice
              label={PROFILE.sex}
              options={SEX_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <StandardDrinkFields />
    </FormProvider>
  );
  const saveButton = (
    <Button label={COMMON.save} testID="profile-save" disabled={!isValid} onPress={submit} />
  );
  return { fields, saveButton };
}
