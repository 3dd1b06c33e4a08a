import { COMMON_STRENGTHS, REGIONS } from '@/constants/regions';
import { gramsOf } from '@/lib/night/alcohol';
import { tidyName } from '@/lib/night/drinkNames';
import { DRINK_KINDS, furtherTiles, mainTiles, regionalTiles } from '@/lib/night/servings';
import { drinkSlip, isDoubtfulWeight } from '@/lib/night/slips';
import { createWorld } from '../helpers/world';

const described = ({ id, serving }) => `${id}: ${serving.name}, ${gramsOf(serving).toFixed(1)}`;

test('the tiles', () => {
  expect([...mainTiles(14), ...furtherTiles('AU')].map(described)).toEqual([
    'tile-beer: Beer, 13.0',
    'tile-wine: Wine, 14.2',
    'tile-shot: Shot, 12.6',
    'tile-cocktail: Cocktail, 21.0',
    'tile-beer-500: Large beer, 19.7',
    'tile-pint: UK pint, 22.4',
    'tile-beer-12oz: 12 oz beer, 14.0',
    'tile-us-pint: US pint, 18.7',
    'tile-large-wine: Large wine, 23.7',
    'tile-double: Double shot, 25.2',
  ]);
});

test('a region’s servings have their local names, and take another strength', () => {
  const tiles = [
    regionalTiles('GB', 'cider')[3],
    regionalTiles('AU', 'beer')[2],
    regionalTiles('AU', 'beer', 3.5)[2],
    regionalTiles('IE', 'spirits')[0],
    regionalTiles('DE', 'cider')[1],
  ];
  expect(tiles.map(described)).toEqual([
    'serving-cider-568: Pint of cider, 22.4',
    'serving-beer-425: Schooner of beer, 16.1',
    'serving-beer-425: Schooner of beer, 11.7',
    'serving-spirits-36: Single shot, 11.2',
    'serving-cider-500: Large cider, 19.7',
  ]);
});

describe.each(Object.keys(REGIONS))('in %s', (region) => {
  const offered = [
    ...DRINK_KINDS.flatMap((kind) => regionalTiles(region, kind)),
    ...furtherTiles(region),
  ];

  test('the sizes of the first release are all offered, and no two tiles share an id', () => {
    const sizes = offered.map(({ serving }) => `${Math.round(serving.volumeMl)} ${serving.abvPct}`);
    expect(sizes).toEqual(
      expect.arrayContaining(['500 5', '568 5', '355 5', '473 5', '250 12', '80 40']),
    );
    expect(new Set(offered.map(({ id }) => id)).size).toBe(offered.length);
  });

  test('a stepped strength can be stepped back to the usual one', () => {
    for (const kind of DRINK_KINDS) {
      expect(COMMON_STRENGTHS[kind]).toContain(regionalTiles(region, kind)[0].serving.abvPct);
    }
  });
});

test('a Cocktail is 1.5 standard drinks when logged, and keeps its grams', async () => {
  const world = await createWorld();
  await world.plan();
  await world.drink(1, mainTiles(10)[3].serving);
  await world.actions.updateProfile({ standardDrinkGrams: 8 });
  expect(world.drinks[0]).toMatchObject({ volumeMl: 150, gramsAlcohol: expect.closeTo(15, 10) });
  expect(mainTiles(8)[3].asSpirit).toMatchObject({ volumeMl: expect.closeTo(38, 1), abvPct: 40 });
});

test.each([
  [330, 1.5, 'small'],
  [330, 1.6, null],
  [99, 14.9, 'small'],
  [100, 14.9, null],
  [99, 15, null],
  [266, 40, null],
  [267, 40, 'large'],
])('%d ml at %d %% is a slip: %s', (volumeMl, abvPct, slip) => {
  expect(drinkSlip({ volumeMl, abvPct }, 14)).toBe(slip);
});

test('a weight is checked from 100 kg', () => {
  expect([99.9, 100].map(isDoubtfulWeight)).toEqual([false, true]);
});

test.each([
  ['  Pale \n\t ale ', 'Pale ale'],
  ['a\0b', 'a b'],
  ['   ', 'Drink'],
])('the name %j becomes %j', (typed, tidy) => {
  expect(tidyName(typed)).toBe(tidy);
});
