import { useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions, useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { drinkTimeRange } from '@/lib/night/drinks';
import type { Forecast } from '@/lib/night/forecast';
import { gramsOf, isUnusuallyLarge } from '@/lib/night/servings';
import type { Drink } from '@/types/records';
import { DrinkFields } from './DrinkFields';
import { readDrinkForm, type DrinkForm } from './drinkForm';
import { useOverMax } from './useOverMax';

interface Props {
  forecast: Forecast;
  /** The drink being edited, if any. */
  drink?: Drink;
  initial: DrinkForm;
  /** Gets what was typed and not saved, if anything. */
  onClose: (unsaved?: DrinkForm) => void;
}

export function DrinkFormSheet({ forecast, drink, initial, onClose }: Props): ReactElement {
  const { night } = forecast;
  const { addDrink, editDrink, deleteDrink } = useActions();
  const { standardDrinkGrams } = useProfile();
  const format = useFormat();
  const timeRange = drinkTimeRange(night, useNowMs());
  const overMax = useOverMax(forecast, drink);
  const { save, problem } = useSave();
  const [asking, setAsking] = useState(false);

  const form = useForm({ defaultValues: initial, mode: 'onChange' });
  const { isValid } = useFormState({ control: form.control });
  const values = useWatch({ control: form.control, compute: (all: DrinkForm) => all });
  const entry = readDrinkForm(values);
  const grams = entry ? gramsOf(entry) : 0;
  const peak = entry && overMax({ atMs: entry.atMs ?? timeRange.max, grams });

  function store(): void {
    if (!entry) return;
    const { unit } = values.volume;
    void save(
      () => (drink ? editDrink(night, drink.id, entry, unit) : addDrink(night, entry, unit)),
      onClose,
    );
  }

  function submit(): void {
    Keyboard.dismiss();
    if (grams !== drink?.gramsAlcohol && isUnusuallyLarge(grams, standardDrinkGrams))
      setAsking(true);
    else store();
  }

  const footer = (
    <>
      <View>
        <Text
          testID="drink-grams"
          variant={entry ? 'strong' : 'caption'}
          tone={entry ? 'text' : 'faint'}
        >
          {entry ? format.alcohol(grams) : DRINKS.gramsPending}
        </Text>
        {peak && (
          <Text variant="row" tone="danger">
            {DRINKS.overMax(peak)}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>
        {drink && (
          <Button
            look="quietDanger"
            label={DRINKS.delete}
            testID="drink-delete"
            onPress={() => save(() => deleteDrink(night, drink.id), onClose)}
          />
        )}
        <Button
          label={COMMON.save}
          testID="drink-save"
          disabled={!isValid}
          onPress={submit}
          style={styles.save}
        />
      </View>
    </>
  );

  const question = asking && (
    <Dialog
      title={DRINKS.unusualTitle}
      message={DRINKS.unusualMessage(format.alcohol(grams))}
      confirmLabel={COMMON.save}
      problem={problem}
      onConfirm={store}
      onCancel={() => setAsking(false)}
    />
  );

  return (
    <Sheet
      title={drink ? DRINKS.editTitle : DRINKS.custom}
      onClose={() => onClose(values)}
      footer={footer}
      problem={asking ? undefined : problem}
      dialog={question}
    >
      <DrinkFields form={form} timeRange={timeRange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  save: { flex: 1 },
});
