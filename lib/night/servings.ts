import { REGIONS, type DrinkKind } from '@/constants/regions';
import { KINDS, SERVING_NAMES, SIZES } from '@/constants/wording/servings';
import { UNITS } from '@/lib/format/units';
import type { RegionId, Serving } from '@/types/records';
import { gramsOf } from './alcohol';

/** A serving that one tap logs. */
export interface Tile {
  id: string;
  label: string;
  serving: Serving;
  /** The same alcohol as a neat spirit, where the volume and strength are only notional. */
  asSpirit?: Serving;
}

export const DRINK_KINDS = Object.keys(KINDS) as DrinkKind[];

const COCKTAIL = { volumeMl: 150, standardDrinks: 1.5 };

function tile(id: string, key: keyof typeof SERVING_NAMES, volumeMl: number, abvPct: number): Tile {
  const name = SERVING_NAMES[key];
  return { id: `tile-${id}`, label: name, serving: { name, volumeMl, abvPct } };
}

export function mainTiles(standardDrinkGrams: number): Tile[] {
  const grams = COCKTAIL.standardDrinks * standardDrinkGrams;
  const abvPct = grams / gramsOf({ volumeMl: COCKTAIL.volumeMl, abvPct: 1 });
  const shot = tile('shot', 'shot', 40, 40);
  const asSpirit = { ...shot.serving, volumeMl: grams / gramsOf({ ...shot.serving, volumeMl: 1 }) };
  return [
    tile('beer', 'beer', 330, 5),
    tile('wine', 'wine', 150, 12),
    shot,
    { ...tile('cocktail', 'cocktail', COCKTAIL.volumeMl, abvPct), asSpirit },
  ];
}

/** A region's sizes of one kind, at its usual strength unless another is given. */
export function regionalTiles(region: RegionId, kind: DrinkKind, chosenAbvPct?: number): Tile[] {
  const [usualAbvPct, ...sizes] = REGIONS[region][kind] ?? REGIONS[region].beer;
  const abvPct = chosenAbvPct ?? usualAbvPct;
  return sizes.map(([volumeMl, size]) => ({
    id: `serving-${kind}-${Math.round(volumeMl)}`,
    label: SIZES[size].label,
    serving: { name: SIZES[size].of(KINDS[kind].noun), volumeMl, abvPct },
  }));
}

const EVERYWHERE: Tile[] = [
  tile('beer-500', 'largeBeer', 500, 5),
  tile('pint', 'pint', 568, 5),
  tile('beer-12oz', 'beer12oz', 12 * UNITS.floz.metric, 5),
  tile('us-pint', 'usPint', 16 * UNITS.floz.metric, 5),
  tile('large-wine', 'largeWine', 250, 12),
  tile('double', 'double', 80, 40),
];

/** The sizes offered in every region, less those that this one already has. */
export function furtherTiles(region: RegionId): Tile[] {
  const local = DRINK_KINDS.flatMap((kind) => regionalTiles(region, kind));
  const sizeOf = ({ serving }: Tile): string => `${Math.round(serving.volumeMl)} ${serving.abvPct}`;
  return EVERYWHERE.filter((further) => !local.some((own) => sizeOf(own) === sizeOf(further)));
}
