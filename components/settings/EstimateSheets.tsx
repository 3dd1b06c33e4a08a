import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import {
  readStandardDrink,
  StandardDrinkFields,
  type StandardDrinkForm,
} from '@/components/profile/StandardDrinkFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { COMMON } from '@/constants/wording/common';
import { PROFILE } from '@/constants/wording/profile';
import { SETTINGS } from '@/constants/wording/settings';
import { useActions, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { storedAmount } from '@/lib/format/amount';
import { DEFAULTS, RANGES, STEPS } from '@/lib/night/limits';
import type { Preferences } from '@/types/records';

interface Props {
  onClose: () => void;
}

interface SettingProps extends Props {
  title: string;
  valid?: boolean;
  changes: () => Partial<Preferences>;
  children: ReactNode;
}

function SettingSheet({ valid = true, changes, ...sheet }: SettingProps): ReactElement {
  const { updateProfile } = useActions();
  const { save, problem } = useSave();
  const footer = (
    <Button
      label={COMMON.save}
      testID="setting-save"
      disabled={!valid}
      onPress={() => save(() => updateProfile(changes()), sheet.onClose)}
    />
  );
  return <Sheet {...sheet} footer={footer} problem={problem} />;
}

export function StandardDrinkSheet({ onClose }: Props): ReactElement {
  const standardDrink = storedAmount(useProfile().standardDrinkGrams, 'g');
  const form = useForm<StandardDrinkForm>({ mode: 'onChange', defaultValues: { standardDrink } });
  const { isValid } = useFormState({ control: form.control });
  return (
    <SettingSheet
      title={PROFILE.standardDrink}
      valid={isValid}
      changes={() => ({ standardDrinkGrams: readStandardDrink(form.getValues()) })}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <StandardDrinkFields />
      </FormProvider>
    </SettingSheet>
  );
}

export function EliminationSheet({ onClose }: Props): ReactElement {
  const format = useFormat();
  const [rate, setRate] = useState(useProfile().eliminationRatePctPerH);
  return (
    <SettingSheet
      title={SETTINGS.elimination}
      changes={() => ({ eliminationRatePctPerH: rate })}
      onClose={onClose}
    >
      <Stepper
        label={SETTINGS.elimination}
        testID="elimination"
        value={rate}
        range={RANGES.eliminationRatePctPerH}
        step={STEPS.eliminationRatePctPerH}
        format={format.bac}
        onChange={setRate}
      />
      <Text tone="second">
        {SETTINGS.eliminationHint(format.bac(DEFAULTS.eliminationRatePctPerH))}
      </Text>
    </SettingSheet>
  );
}
