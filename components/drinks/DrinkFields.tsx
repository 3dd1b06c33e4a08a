import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { AmountField } from '@/components/ui/AmountField';
import { Field } from '@/components/ui/Field';
import { TimeField } from '@/components/ui/TimeField';
import { TIME_PROBLEMS } from '@/constants/wording/common';
import { DRINKS, SERVING_NAMES } from '@/constants/wording/drinks';
import { useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { latestOccurrence } from '@/lib/format/instants';
import { formatNearbyDay } from '@/lib/format/times';
import { within, type Range } from '@/lib/format/units';
import { MOST_NAME_CHARACTERS, RANGES } from '@/lib/night/limits';
import { nameFits } from '@/lib/night/servings';
import type { DrinkForm } from './drinkForm';

interface Props {
  form: UseFormReturn<DrinkForm>;
  timeRange: Range;
}

export function DrinkFields({ form, timeRange }: Props): ReactElement {
  const { control } = form;
  const format = useFormat();
  const { clock24 } = useProfile();
  const nowMs = useNowMs();
  const atMs = useWatch({ control, name: 'time' }).ms ?? timeRange.max;
  const { field: name } = useController({ control, name: 'name', rules: { validate: nameFits } });
  const outsideNight = TIME_PROBLEMS.between(
    format.time(timeRange.min),
    format.time(timeRange.max),
  );

  return (
    <>
      <Field
        label={DRINKS.name}
        testID="drink-name"
        placeholder={SERVING_NAMES.unnamed}
        value={name.value}
        onChangeText={name.onChange}
        error={nameFits(name.value) ? undefined : DRINKS.nameTooLong(MOST_NAME_CHARACTERS)}
      />
      <AmountField
        control={control}
        name="volume"
        label={DRINKS.volume}
        range={RANGES.volumeMl}
        units={['ml', 'floz']}
        testID="drink-volume"
      />
      <AmountField
        control={control}
        name="abv"
        label={DRINKS.abv}
        range={RANGES.abvPct}
        testID="drink-abv"
      />
      <TimeField
        form={form}
        name="time"
        label={DRINKS.time}
        testID="drink-time"
        clock24={clock24}
        shownMs={atMs}
        hint={(ms) => formatNearbyDay(ms, nowMs)}
        error={within(atMs, timeRange) ? undefined : outsideNight}
        resolve={(time) => latestOccurrence(time, timeRange.max)}
      />
    </>
  );
}
