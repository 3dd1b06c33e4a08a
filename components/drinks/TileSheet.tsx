import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions, useAppState, useNowMs, useProfile } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { drinkTimeRange } from '@/lib/night/drinks';
import type { Forecast } from '@/lib/night/forecast';
import { gramsOf, mainTiles, OTHER_SIZES } from '@/lib/night/servings';
import type { Serving } from '@/types/records';
import { DrinkTile, TileGrid } from './DrinkTile';
import { useOverMax } from './useOverMax';
import { WhenChoice } from './WhenChoice';

interface Props {
  forecast: Forecast;
  /** Opens the form, at the time chosen here. Null means now. */
  onCustom: (atMs: number | null) => void;
  onClose: () => void;
}

/** A tile logs at once. A wrong tap is one Undo away. */
export function TileSheet({ forecast, onCustom, onClose }: Props): ReactElement {
  const { night } = forecast;
  const { addDrink, removePreset } = useActions();
  const { standardDrinkGrams } = useProfile();
  const presets = useAppState((state) => state.presets);
  const range = drinkTimeRange(night, useNowMs());
  const overMax = useOverMax(forecast);
  const { save, problem } = useSave();
  const [agoMs, setAgoMs] = useState(0);
  const [otherSizes, setOtherSizes] = useState(false);
  const atMs = agoMs === 0 ? null : range.max - agoMs;

  const tile = (serving: Serving, testID: string): ReactElement => (
    <DrinkTile
      key={testID}
      testID={testID}
      serving={serving}
      overMax={overMax({ atMs: atMs ?? range.max, grams: gramsOf(serving) })}
      onPress={() => save(() => addDrink(night, { ...serving, atMs }), onClose)}
    />
  );

  const footer = (
    <View style={styles.line}>
      <Button
        small
        look="quiet"
        label={otherSizes ? DRINKS.usualSizes : DRINKS.otherSizes}
        testID="drink-sizes"
        onPress={() => setOtherSizes(!otherSizes)}
        style={styles.half}
      />
      <Button
        small
        look="quiet"
        label={DRINKS.custom}
        testID="drink-custom"
        onPress={() => onCustom(atMs)}
        style={styles.half}
      />
    </View>
  );

  return (
    <Sheet title={DRINKS.addTitle} onClose={onClose} footer={footer} problem={problem}>
      <WhenChoice
        range={range}
        active={night.status === 'active'}
        agoMs={agoMs}
        onChange={setAgoMs}
      />
      <TileGrid>
        {(otherSizes ? OTHER_SIZES : mainTiles(standardDrinkGrams)).map(({ id, serving }) =>
          tile(serving, `tile-${id}`),
        )}
      </TileGrid>
      {presets.length > 0 && (
        <Section title={DRINKS.recent}>
          {presets.map((preset) => (
            <View key={preset.id} style={styles.line}>
              {tile(preset, 'tile-recent')}
              <Button
                iconOnly
                icon="delete-outline"
                look="plain"
                label={DRINKS.forget(preset.name)}
                testID="recent-remove"
                onPress={() => save(() => removePreset(preset.id))}
              />
            </View>
          ))}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm },
  half: { flex: 1 },
});
