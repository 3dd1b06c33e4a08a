import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LargeTextProbe } from '@/components/ui/LargeTextProbe';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions, useAppState, useProfile } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import type { When } from '@/lib/night/placement';
import { mainTiles } from '@/lib/night/servings';
import type { Serving } from '@/types/records';
import { TileGrid } from './DrinkTile';
import { OtherSizes } from './OtherSizes';
import { RecentDrink } from './RecentDrink';
import { usePlacement, type Destination } from './usePlacement';
import { WhenChoice } from './WhenChoice';

interface Props {
  destination: Destination;
  firstWhen: When;
  /** Opens the form, at the time chosen here if one was. */
  onCustom: (atMs: number | null) => void;
  onClose: () => void;
}

/** A tile logs at once. A wrong tap is one Undo away. */
export function TileSheet({ destination, firstWhen, onCustom, onClose }: Props): ReactElement {
  const { log, occasion } = destination;
  const { addDrink } = useActions();
  const { standardDrinkGrams } = useProfile();
  const { save, problem } = useSave();
  // As they were when the sheet opened, so that none changes its place.
  const [recents] = useState(useAppState(({ presets }) => presets));
  const [when, setWhen] = useState(firstWhen);
  const [otherSizes, setOtherSizes] = useState(false);
  const [terse, setTerse] = useState(false);
  const { placement, waitFor } = usePlacement(destination, when);

  function onLog(serving: Serving): void {
    const entry = { ...serving, when, remember: otherSizes };
    void save(() => addDrink(log.night.id, entry, occasion), onClose);
  }
  const tileProps = { waitFor, terse, onLog };

  const words = terse ? DRINKS.terse : DRINKS;
  const footer = (
    <ButtonRow>
      <Button
        small
        look="quiet"
        label={otherSizes ? words.usualSizes : words.otherSizes}
        testID="drink-sizes"
        onPress={() => setOtherSizes(!otherSizes)}
      />
      <Button
        small
        look="quiet"
        label={words.custom}
        testID="drink-custom"
        onPress={() => onCustom('agoMs' in when && when.agoMs === 0 ? null : placement.atMs)}
      />
      <LargeTextProbe onChange={setTerse} />
    </ButtonRow>
  );

  return (
    <Sheet title={DRINKS.addTitles[occasion]} onClose={onClose} footer={footer} problem={problem}>
      <WhenChoice when={when} placement={placement} onChange={setWhen} />
      {otherSizes ? (
        <OtherSizes {...tileProps} />
      ) : (
        <View style={styles.tiles}>
          {recents.map((preset) => (
            <RecentDrink key={preset.id} preset={preset} save={save} {...tileProps} />
          ))}
          <TileGrid tiles={mainTiles(standardDrinkGrams)} {...tileProps} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACE.sm },
});
