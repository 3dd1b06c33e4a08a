import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { formatGrams } from '@/lib/format/numbers';
import { gramsOf } from '@/lib/night/servings';
import type { Serving } from '@/types/records';
import { servingIcon } from './servingIcon';

interface Props {
  serving: Serving;
  /** The peak that it would lead to, if that is above the maximum. */
  overMax: string | null;
  onPress: () => void;
  testID: string;
}

/** Two to a line on any phone, and one once the text is much enlarged. */
const NARROWEST_TILE = 136;

export function DrinkTile({ serving, overMax, onPress, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const flexBasis = NARROWEST_TILE * Math.max(1, useWindowDimensions().fontScale);
  const grams = gramsOf(serving);
  return (
    <Tappable
      testID={testID}
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor: colors.fill }]}
    >
      <View style={styles.name}>
        <Icon name={servingIcon(serving)} size={26} />
        <Text variant="strong">{serving.name}</Text>
      </View>
      <Text variant="caption" tone="faint">
        {`${format.size(serving)}\n${formatGrams(grams)} · ${DRINKS.standardShort(format.standardDrinks(grams))}`}
      </Text>
      {overMax && (
        <Text variant="caption" tone="danger" style={styles.warning}>
          {DRINKS.overMax(overMax)}
        </Text>
      )}
    </Tappable>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    padding: 10,
    borderRadius: RADIUS.button,
  },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginBottom: 2,
  },
  warning: { fontWeight: '700' },
});
