import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useFormat } from '@/hooks/useFormat';
import { usePaint } from '@/hooks/usePaint';
import { formatAmount, formatGrams } from '@/lib/format/numbers';
import type { Format } from '@/lib/format/userFormat';
import { gramsOf } from '@/lib/night/alcohol';
import type { Tile } from '@/lib/night/servings';
import type { Serving } from '@/types/records';
import { servingIcon } from './servingIcon';
import type { WaitFor } from './usePlacement';

/** What all the tiles of a sheet share. */
export interface TileProps {
  waitFor: WaitFor | null;
  /** The text is much enlarged, so only what is needed to choose is shown. */
  terse: boolean;
  onLog: (serving: Serving) => void;
}

interface GridProps extends TileProps {
  tiles: Tile[];
  /** They stand under a heading that gives their kind and strength. */
  sizesOnly?: boolean;
}

export function TileGrid({ tiles, ...shared }: GridProps): ReactElement {
  const inThirds = shared.sizesOnly && !shared.terse && tiles.length === 3;
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <DrinkTile key={tile.id} tile={tile} inThirds={inThirds} {...shared} />
      ))}
    </View>
  );
}

function describe({ serving, asSpirit }: Tile, format: Format): string {
  const size = asSpirit
    ? DRINKS.asSpirit(
        format.volume(Math.round(asSpirit.volumeMl)),
        formatAmount(asSpirit.abvPct, 'abv'),
      )
    : format.size(serving);
  return `${size}\n${format.briefAlcohol(gramsOf(serving))}`;
}

function DrinkTile(
  props: Omit<GridProps, 'tiles'> & { tile: Tile; inThirds?: boolean },
): ReactElement {
  const { tile, inThirds, sizesOnly, waitFor, terse, onLog } = props;
  const paint = usePaint();
  const format = useFormat();
  const { serving } = tile;
  const grams = gramsOf(serving);
  const volume = format.volume(serving.volumeMl);
  const sizeDetail = terse ? volume : `${volume} · ${formatGrams(grams)}`;
  const detail = sizesOnly ? sizeDetail : !terse && describe(tile, format);
  return (
    <Tappable
      inPlace
      testID={tile.id}
      onPress={() => onLog(serving)}
      style={[styles.tile, inThirds && styles.third, paint.fill.fill]}
    >
      {!sizesOnly && !terse && <Icon name={servingIcon(serving)} style={styles.icon} />}
      <Text variant="strong" style={styles.name}>
        {tile.label}
      </Text>
      {detail && (
        <Text variant="caption" tone="faint">
          {detail}
        </Text>
      )}
      {waitFor && <WaitLine>{waitFor(grams)}</WaitLine>}
    </Tappable>
  );
}

/** It keeps its line when there is no wait, so that no tile moves as the minutes pass. */
export function WaitLine({ children = '\u00a0' }: { children?: string }): ReactElement {
  return (
    <Text testID="wait-line" variant="caption" maxFontSizeMultiplier={1.5} style={styles.wait}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 2,
    padding: SPACE.sm,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: RADIUS.button,
  },
  // The largest at which "Cocktail" still fits a small phone with its text doubled.
  name: { fontSize: 16 },
  third: { flexBasis: 110 },
  wait: { fontWeight: '700' },
  icon: { position: 'absolute', top: 6, right: 6 },
});
