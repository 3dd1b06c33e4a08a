import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { formatGrams } from '@/lib/format/numbers';
import { gramsOf } from '@/lib/night/alcohol';
import { nameFits } from '@/lib/night/drinkNames';
import { gramsDrunk } from '@/lib/night/drinks';
import { drinkSlip } from '@/lib/night/slips';
import { toMs } from '@/lib/time/instants';
import type { Drink } from '@/types/records';
import { DrinkFields } from './DrinkFields';
import { readPortion, type DrinkForm } from './drinkForm';
import { useDrinkTime } from './useDrinkTime';
import type { Destination } from './usePlacement';

interface Props {
  destination: Destination;
  /** The drink being edited, if any. */
  drink?: Drink;
  initial: DrinkForm;
  /** However the form goes, this gets what was typed and not saved, if anything. */
  onLeave?: (unsaved?: DrinkForm) => void;
  onClose: () => void;
}

export function DrinkFormSheet(props: Props): ReactElement {
  const { destination, drink, initial, onLeave, onClose } = props;
  const { addDrink, editDrink, deleteDrink } = useActions();
  const { standardDrinkGrams } = useProfile();
  const format = useFormat();
  const { save, problem } = useSave();
  const [asking, setAsking] = useState(false);
  const handedOver = useRef(false);

  const { control, setValue } = useForm({ defaultValues: initial });
  const values = useWatch({ control, compute: (all: DrinkForm) => all });
  const { field, when, waitFor } = useDrinkTime(
    values.time,
    (time) => setValue('time', time),
    destination,
    drink && toMs(drink.consumedAt),
  );
  const portion = readPortion(values);
  const resized = portion && (!drink || gramsOf(portion) !== gramsOf(drink));
  const slip = resized ? drinkSlip(portion, standardDrinkGrams) : null;
  const wait = portion && !drink && waitFor?.(gramsDrunk(portion));

  const leave = useEffectEvent(() => onLeave?.(handedOver.current ? undefined : values));
  useEffect(() => () => leave(), []);

  function store(): void {
    if (!portion || !when) return;
    const entry = { ...portion, when, remember: true, typedIn: values.volume.unit };
    const { log, occasion } = destination;
    void save(async () => {
      handedOver.current = true;
      const result = await (drink
        ? editDrink(drink, entry)
        : addDrink(log.night.id, entry, occasion));
      handedOver.current = result.ok;
      return result;
    }, onClose);
  }

  function submit(): void {
    Keyboard.dismiss();
    if (slip) setAsking(true);
    else store();
  }

  const footer = (
    <>
      <Text testID="drink-grams" variant="row" tone={portion ? 'text' : 'faint'}>
        {portion ? format.alcohol(gramsDrunk(portion)) : DRINKS.gramsPending}
      </Text>
      {wait && (
        <Text testID="drink-wait" variant="row" tone="second" style={styles.wait}>
          {wait}
        </Text>
      )}
      <View style={styles.buttons}>
        {drink && (
          <Button
            look="quietDanger"
            label={DRINKS.delete}
            testID="drink-delete"
            onPress={() => save(() => deleteDrink(drink), onClose)}
          />
        )}
        <Button
          label={COMMON.save}
          testID="drink-save"
          disabled={!portion || !when || !nameFits(values.name)}
          onPress={submit}
          style={styles.save}
        />
      </View>
    </>
  );

  const question = asking && slip && portion && (
    <Dialog
      title={DRINKS.slipTitles[slip]}
      message={DRINKS.slipMessage(
        format.size(portion, values.volume.unit),
        formatGrams(gramsOf(portion)),
      )}
      confirmLabel={COMMON.save}
      problem={problem}
      onConfirm={store}
      onCancel={() => setAsking(false)}
    />
  );

  return (
    <Sheet
      title={drink ? DRINKS.editTitle : DRINKS.custom}
      onClose={onClose}
      footer={footer}
      problem={problem}
      dialog={question}
    >
      <DrinkFields values={values} setValue={setValue} />
      {field}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wait: { marginTop: -SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  save: { flex: 1 },
});
