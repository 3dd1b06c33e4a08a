import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverMax } from '@/components/drinks/useOverMax';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Problem } from '@/components/ui/Note';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { useTapShield } from '@/hooks/useTapShield';
import { useTheme } from '@/hooks/useTheme';
import { formatGrams } from '@/lib/format/numbers';
import type { Forecast } from '@/lib/night/forecast';

interface Props {
  forecast: Forecast;
  onAdd: () => void;
}

export function LogButtons({ forecast, onAdd }: Props): ReactElement {
  const { colors } = useTheme();
  const { addDrink } = useActions();
  const { save, problem } = useSave(forecast.night);
  const shield = useTapShield();
  const overMax = useOverMax(forecast);
  const last = forecast.drinks.at(0);
  const peak = last && overMax({ atMs: forecast.estimate.nowMs, grams: last.gramsAlcohol });

  return (
    <>
      {problem && (
        <Card padded>
          <Problem>{problem}</Problem>
        </Card>
      )}
      <View style={styles.buttons}>
        {last && (
          <Tappable
            testID="repeat-drink"
            onPress={() => {
              shield();
              void save(() => addDrink(forecast.night, { ...last, atMs: null }));
            }}
            style={[styles.repeat, { backgroundColor: colors.groundFill }]}
          >
            <Icon name={peak ? 'warning' : 'repeat'} tone="onGround" />
            <View style={styles.words}>
              <Text variant="row" tone="onGround" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {DRINKS.repeat(last.name)}
              </Text>
              <Text variant="caption" tone="onGroundFaint" maxFontSizeMultiplier={1.5}>
                {peak ? DRINKS.passesMax : formatGrams(last.gramsAlcohol)}
              </Text>
            </View>
          </Tappable>
        )}
        <Button
          look="ground"
          label={DRINKS.add}
          testID="add-drink"
          onPress={onAdd}
          style={styles.add}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  repeat: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  words: { flex: 1 },
  add: { flex: 1, minHeight: 58, paddingHorizontal: SPACE.sm },
});
