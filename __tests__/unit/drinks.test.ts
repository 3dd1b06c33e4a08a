import { arithmeticOf } from '@/lib/night/arithmetic';
import { drinkTimeRange } from '@/lib/night/drinks';
import { awaitedFitMs, isVeryHigh, previewPeak, shownAgainst } from '@/lib/night/forecast';
import { gramsOf, isUnusuallyLarge, mainTiles, OTHER_SIZES, tidyName } from '@/lib/night/servings';
import { selectUndoable } from '@/lib/store/state';
import { at, BEER, IPA, iso, SHOT } from '../helpers/samples';
import { createWorld } from '../helpers/world';

let world;
beforeEach(async () => {
  world = await createWorld();
  await world.plan();
});

const add = (entry, typedIn?) =>
  world.actions.addDrink(world.night, { ...BEER, atMs: null, ...entry }, typedIn);
const names = (list) => list.map(({ name }) => name);

describe('servings', () => {
  const described = ({ id, serving }) => `${id}: ${serving.name}, ${gramsOf(serving).toFixed(1)}`;

  test('the tiles', () => {
    expect([...mainTiles(14), ...OTHER_SIZES].map(described)).toEqual([
      'beer: Beer, 13.0',
      'wine: Wine, 14.2',
      'shot: Shot, 12.6',
      'cocktail: Cocktail, 21.0',
      'beer-500: Large beer, 19.7',
      'pint: UK pint, 22.4',
      'beer-12oz: 12 oz beer, 14.0',
      'us-pint: US pint, 18.7',
      'large-wine: Large wine, 23.7',
      'double: Double shot, 25.2',
    ]);
  });

  test('a Cocktail is 1.5 standard drinks when logged, and keeps its grams', async () => {
    await add(mainTiles(10)[3].serving);
    await world.actions.updateProfile({ standardDrinkGrams: 8 });
    expect(world.drinks[0]).toMatchObject({ volumeMl: 150, gramsAlcohol: expect.closeTo(15, 10) });
  });

  test('more than six standard drinks is unusual', () => {
    expect([84, 84.1].map((grams) => isUnusuallyLarge(grams, 14))).toEqual([false, true]);
  });

  test.each([
    ['  Pale \n\t ale ', 'Pale ale'],
    ['a\0b', 'a b'],
    ['   ', 'Drink'],
  ])('the name %j becomes %j', (typed, tidy) => {
    expect(tidyName(typed)).toBe(tidy);
  });
});

describe('logging', () => {
  test.each([
    [{ volumeMl: 1, abvPct: 0.1 }, null],
    [{ volumeMl: 2000, abvPct: 96 }, null],
    [{ volumeMl: 0.9 }, 'out_of_range'],
    [{ volumeMl: 2001 }, 'out_of_range'],
    [{ abvPct: 0.09 }, 'out_of_range'],
    [{ abvPct: 96.1 }, 'out_of_range'],
    [{ name: '🍺'.repeat(60) }, null],
    [{ name: 'x'.repeat(61) }, 'out_of_range'],
    [{ atMs: at('19:59') }, 'time_out_of_range'],
    [{ atMs: at('20:01') }, 'time_out_of_range'],
    [{ atMs: NaN }, 'time_out_of_range'],
  ])('%j gives %s', async (entry, outcome) => {
    expect(await add(entry)).toBe(outcome);
  });

  test('the list is newest first, by time had and then by time logged', async () => {
    await world.setClock('21:00');
    await add({ name: 'first' });
    await add({ name: 'earlier', atMs: at('20:30') });
    await add({ name: 'second' });
    await world.actions.editDrink(world.night, world.drinks[1].id, {
      ...BEER,
      name: 'renamed',
      atMs: at('21:00'),
    });
    expect(names(world.drinks)).toEqual(['second', 'renamed', 'earlier']);
  });

  test('the 501st drink is refused, though the 500 can still be edited', async () => {
    await world.drink(500);
    expect(await add()).toBe('night_full');
    expect(
      await world.actions.editDrink(world.night, world.drinks[0].id, { ...SHOT, atMs: null }),
    ).toBeNull();
  });

  test('a past night takes drinks between its start and its end', async () => {
    await world.setClock('22:00');
    await world.end();
    await world.setClock('30:00');
    expect(drinkTimeRange(world.night, at('30:00'))).toEqual({
      min: at('20:00'),
      max: at('22:00'),
    });
    await add();
    expect(world.drinks[0].consumedAt).toBe(iso('22:00'));
    expect(world.night.peakBacPct).toBeCloseTo(0.02, 3);
  });

  test('with the clock set back, drinks are logged at the last change', async () => {
    await world.setClock('21:00');
    await world.drink(1, { atMs: at('20:00') });
    await world.setClock('18:00');
    await add();
    expect(world.drinks[0].consumedAt).toBe(iso('21:00'));
  });

  test('pacing steps count from the last change', async () => {
    await world.drink(2);
    await world.setClock('20:53');
    expect(awaitedFitMs(world.forecast.estimate)).toBe(at('21:50'));
    await world.actions.editDrink(world.night, world.drinks[0].id, { ...BEER, atMs: at('20:00') });
    expect(awaitedFitMs(world.forecast.estimate)).toBe(at('21:48'));
    await world.setClock('21:48');
    expect(awaitedFitMs(world.forecast.estimate)).toBeNull();
    await world.drink(30);
    expect(awaitedFitMs(world.forecast.estimate)).toBeNull();
  });
});

describe('recent drinks', () => {
  test('come from the form, newest first, eight at most', async () => {
    await add();
    expect(world.state.presets).toEqual([]);
    for (const name of 'abcdefghi') await add({ name }, 'ml');
    await add({ name: 'c' });
    await world.restart();
    expect(names(world.state.presets).join('')).toBe('cihgfedb');
  });

  test('differ by size or strength, but not by rounding in another unit', async () => {
    for (const change of [{}, { volumeMl: 440.05 }, { volumeMl: 441 }, { abvPct: 4.7 }])
      await add({ ...IPA, ...change }, 'ml');
    expect(world.state.presets).toHaveLength(3);
  });

  test('can be removed, and the form’s unit is remembered', async () => {
    await add(IPA, 'floz');
    await world.actions.removePreset(world.state.presets[0].id);
    await world.restart();
    expect(world.state).toMatchObject({ presets: [], profile: { volumeUnit: 'floz' } });
  });
});

describe('Undo', () => {
  test.each([
    ['an add', () => add(IPA, 'ml')],
    [
      'an edit',
      () => world.actions.editDrink(world.night, world.drinks[0].id, { ...SHOT, atMs: null }),
    ],
    ['a delete', () => world.actions.deleteDrink(world.night, world.drinks[0].id)],
  ])('takes back %s, once', async (_, change) => {
    await world.drink(2);
    const { drinks, presets } = world.file.rows();
    await change();
    expect(await world.actions.undo()).toBeNull();
    expect(await world.actions.undo()).toBe('no_longer_there');
    expect(world.file.rows()).toMatchObject({ drinks, presets });
  });

  test('is offered for a minute', async () => {
    await add();
    await world.setClock('20:00:59');
    expect(selectUndoable(world.state)).not.toBeNull();
    await world.setClock('20:01');
    expect(selectUndoable(world.state)).toBeNull();
  });
});

describe('what the screen derives', () => {
  test('the peak with one more drink, or with one replaced', async () => {
    await world.drink(1, SHOT);
    await world.drink();
    await world.setClock('20:20');
    await world.drink();
    const [lateBeer, earlyBeer] = world.drinks;
    const added = { atMs: at('20:00'), grams: 10 };
    expect(previewPeak(world.forecast)(added)).toBeCloseTo(0.0897, 4);
    expect(previewPeak(world.forecast, earlyBeer)(added)).toBeCloseTo(0.0624, 4);
    expect(previewPeak(world.forecast, lateBeer)(added)).toBeCloseTo(0.0674, 4);
  });

  test.each([
    [0.0504, 0.051],
    [0.05 + 1e-12, 0.05],
    [0.0496, 0.05],
    [0.0526, 0.053],
    [0.0194, 0.019],
  ])('%d beside a maximum of 0.050 shows as %d', (value, shown) => {
    expect(shownAgainst(value, 0.05)).toBe(shown);
  });

  test('very high means 0.200, now or ahead', async () => {
    await world.drink(7);
    expect(isVeryHigh(world.forecast.estimate)).toBe(false);
    await world.drink();
    expect(isVeryHigh(world.forecast.estimate)).toBe(true);
    await world.setClock('21:15');
    expect(isVeryHigh(world.forecast.estimate)).toBe(true);
    await world.setClock('21:16');
    expect(isVeryHigh(world.forecast.estimate)).toBe(false);
  });

  test('tonight’s sum adds up as shown', async () => {
    await world.drink(2);
    await world.end();
    await world.setClock('21:00');
    await world.plan();
    await world.drink(2);
    await world.setClock('21:20');
    expect(arithmeticOf(world.forecast)).toEqual({
      grams: expect.closeTo(26.037, 3),
      beforeEliminationPct: 0.055,
      carriedPct: 0.04,
      unabsorbedPct: 0.018,
      eliminatedPct: expect.closeTo(0.006, 9),
      currentPct: 0.071,
    });
  });
});
