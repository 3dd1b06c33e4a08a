import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { RANGES } from '@/constants/limits';
import { COMMON } from '@/constants/wording/common';
import { PROFILE } from '@/constants/wording/profile';
import { useSave } from '@/hooks/useSave';
import { readAmount, storedAmount, typedAmount, type Amount } from '@/lib/format/amount';
import { echoWeight, formatAmount } from '@/lib/format/numbers';
import { WEIGHT_UNITS } from '@/lib/format/units';
import { isDoubtfulWeight } from '@/lib/night/slips';
import type { Preferences, Sex, WeightUnit } from '@/types/records';
import type { ActionResult } from '@/types/results';
import {
  readStandardDrink,
  StandardDrinkFields,
  standardDrinkFormOf,
  type StandardDrinkForm,
} from './StandardDrinkFields';

type Answers = Pick<Preferences, 'weightKg' | 'weightUnit' | 'sex' | 'standardDrinkGrams'>;
type Known = Omit<Answers, 'weightKg' | 'sex'> & Partial<Answers>;

interface ProfileForm extends StandardDrinkForm {
  weight: Amount<WeightUnit>;
  sex: Sex | null;
}

/** In parts, because set-up puts them in a panel and Settings in a sheet. */
interface Parts {
  fields: ReactElement;
  footer: ReactElement;
  dialog: ReactNode;
  problem?: string;
}

const SEX_OPTIONS = (['female', 'male'] as const).map((sex) => ({
  value: sex,
  label: PROFILE.sexes[sex],
  testID: `profile-sex-${sex}`,
}));

/** The answers, or what is still missing. */
function readAnswers({ weight, sex, ...rest }: ProfileForm): Answers | string {
  const weightKg = readAmount(weight, RANGES.weightKg).value;
  const standardDrinkGrams = readStandardDrink(rest);
  if (weightKg === undefined) return PROFILE.missing[sex ? 'weight' : 'both'];
  if (sex === null) return PROFILE.missing.sex;
  if (standardDrinkGrams === undefined) return PROFILE.missing.standardDrink;
  return { weightKg, weightUnit: weight.unit, sex, standardDrinkGrams };
}

export function useProfileForm(
  { weightKg, weightUnit, sex, standardDrinkGrams }: Known,
  store: (answers: Answers) => Promise<ActionResult>,
  onSaved?: () => void,
): Parts {
  const { save, problem } = useSave();
  const [asking, setAsking] = useState(false);
  const form = useForm<ProfileForm>({
    defaultValues: {
      weight: weightKg ? storedAmount(weightKg, weightUnit) : typedAmount('', weightUnit),
      sex: sex ?? null,
      ...standardDrinkFormOf(standardDrinkGrams),
    },
  });
  const values = useWatch({ control: form.control, compute: (all: ProfileForm) => all });
  const read = readAnswers(values);
  const answers = typeof read === 'string' ? null : read;
  const typedIn = readAmount(values.weight, RANGES.weightKg).unit;
  const confirm = (): void => void (answers && save(() => store(answers), onSaved));

  function submit(): void {
    Keyboard.dismiss();
    const typed = values.weight.exact === null;
    if (answers && typed && isDoubtfulWeight(answers.weightKg)) setAsking(true);
    else confirm();
  }

  const fields = (
    <FormProvider {...form}>
      <AmountField
        amount={values.weight}
        onChange={(weight) => form.setValue('weight', weight)}
        label={PROFILE.weight}
        range={RANGES.weightKg}
        units={WEIGHT_UNITS}
        testID="profile-weight"
      />
      <Section title={PROFILE.sex} hint={PROFILE.sexWhy}>
        <Choice
          label={PROFILE.sex}
          options={SEX_OPTIONS}
          value={values.sex}
          onChange={(chosen) => form.setValue('sex', chosen)}
        />
      </Section>
      <StandardDrinkFields />
    </FormProvider>
  );
  const footer = (
    <>
      {typeof read === 'string' && (
        <Text testID="profile-missing" variant="caption" tone="second" centered>
          {read}
        </Text>
      )}
      <Button label={COMMON.save} testID="profile-save" disabled={!answers} onPress={submit} />
    </>
  );
  const typedWeight = answers && formatAmount(answers.weightKg, typedIn);
  const dialog = asking && typedWeight && (
    <Dialog
      title={PROFILE.checkTitle}
      message={PROFILE.checkMessage(typedWeight, echoWeight(answers.weightKg, typedIn))}
      confirmLabel={PROFILE.checkConfirm(typedWeight)}
      problem={problem}
      onConfirm={confirm}
      onCancel={() => setAsking(false)}
    />
  );
  return { fields, footer, dialog, problem: dialog ? undefined : problem };
}
