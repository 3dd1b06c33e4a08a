import { arithmeticOf } from '@/lib/night/arithmetic';
import { awaitedFitMs, countdownUntilMs, isVeryHigh, levelOf } from '@/lib/night/advice';
import { selectUndoable } from '@/lib/store/state';
import { at, IPA, MINUTE, PINT, SHOT } from '../helpers/samples';
import { createWorld, failureOf } from '../helpers/world';

let world;
beforeEach(async () => {
  world = await createWorld();
  await world.plan();
});

const add = (entry, typedIn?) =>
  failureOf(world.add({ ...entry, typedIn, remember: Boolean(typedIn) }));
const names = (list) => list.map(({ name }) => name);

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
    [{ share: 0 }, 'out_of_range'],
    [{ atMs: at('08:00') }, null],
    [{ atMs: at('07:59') }, 'time_out_of_range'],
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
    await world.edit(world.drinks[1], { name: 'renamed' });
    expect(names(world.drinks)).toEqual(['second', 'renamed', 'earlier']);
  });

  test('the 501st drink is refused, though the 500 can still be edited', async () => {
    await world.drink(500);
    expect(await add()).toBe('night_full');
    expect(await failureOf(world.edit(world.drinks[0], SHOT))).toBeNull();
  });

  test('half a pint counts 11.2 g, and Repeat and the recent drink mean all of it', async () => {
    await add({ ...PINT, share: 0.5 }, 'ml');
    await world.actions.repeatDrink(world.night.id, 'same_night');
    expect(world.drinks.map(({ gramsAlcohol }) => gramsAlcohol.toFixed(1))).toEqual([
      '22.4',
      '11.2',
    ]);
    expect(world.state.presets).toEqual([
      { ...PINT, id: expect.any(String), lastUsedAt: expect.any(String) },
    ]);
  });

  test('Repeat takes the drink that is last when its turn comes', async () => {
    await add();
    await Promise.all([add(SHOT), world.actions.repeatDrink(world.night.id, 'same_night')]);
    expect(names(world.drinks)).toEqual(['Shot', 'Shot', 'Beer']);
  });

  test('a save that changes nothing writes nothing, and leaves Undo as it was', async () => {
    await add();
    await world.setClock('20:00:30');
    const { undoable } = world.state;
    world.file.statements.length = 0;
    await world.edit(world.drinks[0], { name: ' Beer ', typedIn: 'ml' });
    await world.actions.updateProfile({ weightKg: 70 });
    expect(world.file.statements).toEqual([]);
    expect(world.state.undoable).toBe(undoable);
  });

  test('pacing steps count from the last change to a drink', async () => {
    await world.drink(2);
    await world.setClock('20:53');
    expect(awaitedFitMs(world.forecast.estimate)).toBe(at('21:50'));
    await world.edit(world.drinks[0], { name: 'Lager' });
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

  test('follow a correction, and keep the old size only while another drink has it', async () => {
    const sizes = () => world.state.presets.map(({ volumeMl }) => volumeMl);
    await add({ ...IPA, volumeMl: 44 }, 'ml');
    await add({ ...IPA, volumeMl: 44 });
    await world.edit(world.drinks[0], IPA);
    expect(sizes()).toEqual([440, 44]);
    await world.edit(world.drinks[1], IPA);
    expect(sizes()).toEqual([440]);
  });

  test('are not made by editing a drink that was none', async () => {
    await add();
    await world.edit(world.drinks[0], IPA);
    expect(world.state.presets).toEqual([]);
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
    ['a ninth recent drink in another unit', () => add(IPA, 'floz')],
    ['the use of an old recent drink', () => add({ name: 'a' })],
    ['a drink that moved the start', () => add({ when: { agoMs: 90 * MINUTE } })],
    ['a drink that began a new night', () => world.add({}, 'new_night')],
    ['an edit', () => world.edit(world.drinks[0], { ...SHOT, typedIn: 'cl' })],
    ['a delete', () => world.actions.deleteDrink(world.drinks[0])],
    ['the removal of a recent drink', () => world.actions.removePreset(world.state.presets[3].id)],
  ])('takes back all of %s, once', async (_, change) => {
    for (const name of 'abcdefgh') await add({ name }, 'ml');
    await world.setClock('20:07');
    const rows = world.file.rows();
    await change();
    expect(world.file.rows()).not.toEqual(rows);
    expect(await failureOf(world.actions.undo())).toBeNull();
    expect(await failureOf(world.actions.undo())).toBe('no_longer_there');
    expect(world.file.rows()).toEqual(rows);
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
  test('a red card counts down only the last five hours', async () => {
    await world.drink(5);
    const untilAt = (clock) =>
      world.setClock(clock).then(() => countdownUntilMs(world.forecast.estimate));
    expect([await untilAt('20:00'), await untilAt('22:14'), await untilAt('22:15')]).toEqual([
      at('27:15'),
      null,
      at('27:15'),
    ]);
  });

  test('very high means 0.200, now or ahead', async () => {
    await world.drink(7);
    expect(isVeryHigh(levelOf(world.forecast.estimate))).toBe(false);
    await world.drink();
    expect(isVeryHigh(levelOf(world.forecast.estimate))).toBe(true);
    await world.setClock('21:17');
    expect(isVeryHigh(levelOf(world.forecast.estimate))).toBe(true);
    await world.setClock('21:18');
    expect(isVeryHigh(levelOf(world.forecast.estimate))).toBe(false);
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
      carriedUnabsorbedPct: 0,
      unabsorbedPct: 0.018,
      eliminatedPct: expect.closeTo(0.006, 9),
      currentPct: 0.071,
    });
  });
});
