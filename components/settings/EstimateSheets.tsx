import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import {
  readStandardDrink,
  StandardDrinkFields,
  standardDrinkFormOf,
} from '@/components/profile/StandardDrinkFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { DEFAULTS, STEPS } from '@/constants/limits';
import { COMMON } from '@/constants/wording/common';
import { PROFILE } from '@/constants/wording/profile';
import { SETTINGS } from '@/constants/wording/settings';
import { useActions, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import type { Preferences } from '@/types/records';

interface Props {
  onClose: () => void;
}

interface SettingProps extends Props {
  title: string;
  /** Null while the input is invalid. */
  changes: Partial<Preferences> | null;
  children: ReactNode;
}

function SettingSheet({ changes, ...sheet }: SettingProps): ReactElement {
  const { updateProfile } = useActions();
  const { save, problem } = useSave();
  const footer = (
    <Button
      label={COMMON.save}
      testID="setting-save"
      disabled={!changes}
      onPress={() => changes && save(() => updateProfile(changes), sheet.onClose)}
    />
  );
  return <Sheet {...sheet} footer={footer} problem={problem} />;
}

export function StandardDrinkSheet({ onClose }: Props): ReactElement {
  const form = useForm({ defaultValues: standardDrinkFormOf(useProfile().standardDrinkGrams) });
  const standardDrinkGrams = useWatch({ control: form.control, compute: readStandardDrink });
  return (
    <SettingSheet
      title={PROFILE.standardDrink}
      changes={standardDrinkGrams ? { standardDrinkGrams } : null}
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
      changes={{ eliminationRatePctPerH: rate }}
      onClose={onClose}
    >
      <Stepper
        label={SETTINGS.elimination}
        testID="elimination"
        value={rate}
        steps={STEPS.eliminationRatePctPerH}
        format={format.bac}
        onChange={setRate}
      />
      <Text tone="second">
        {SETTINGS.eliminationHint(format.bac(DEFAULTS.eliminationRatePctPerH))}
      </Text>
    </SettingSheet>
  );
}
