import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { COMMON_STRENGTHS, type DrinkKind } from '@/constants/regions';
import { SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { KINDS } from '@/constants/wording/servings';
import { useRegion } from '@/hooks/useRegion';
import { formatAmount } from '@/lib/format/numbers';
import { DRINK_KINDS, furtherTiles, regionalTiles } from '@/lib/night/servings';
import type { RegionId } from '@/types/records';
import { TileGrid, type TileProps } from './DrinkTile';

export function OtherSizes(shared: TileProps): ReactElement {
  const region = useRegion();
  return (
    <>
      {DRINK_KINDS.map((kind) => (
        <KindOfDrink key={kind} {...{ region, kind }} {...shared} />
      ))}
      <Section title={DRINKS.furtherSizes}>
        <TileGrid tiles={furtherTiles(region)} {...shared} terse={false} />
      </Section>
    </>
  );
}

interface KindProps extends TileProps {
  region: RegionId;
  kind: DrinkKind;
}

function KindOfDrink({ region, kind, ...shared }: KindProps): ReactElement {
  const [abvPct, setAbvPct] = useState<number>();
  const tiles = regionalTiles(region, kind, abvPct);
  const { heading } = KINDS[kind];
  return (
    <View role="group" aria-label={heading} style={styles.kind}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="strong">
          {heading}
        </Text>
        <Stepper
          small
          label={DRINKS.strengthOf(heading)}
          testID={`strength-${kind}`}
          value={tiles[0].serving.abvPct}
          steps={COMMON_STRENGTHS[kind]}
          format={(pct) => formatAmount(pct, 'abv')}
          onChange={setAbvPct}
        />
      </View>
      <TileGrid sizesOnly tiles={tiles} {...shared} />
    </View>
  );
}

const styles = StyleSheet.create({
  kind: { gap: SPACE.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
