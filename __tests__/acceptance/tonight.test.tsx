import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { at, iso, LARGEST, MINUTE } from '../helpers/samples';
import {
  all,
  expectShown,
  expectText,
  fill,
  get,
  letTimePass,
  openApp,
  openNight,
  pickTime,
  pressBack,
  reopenAt,
  setAppState,
  tap,
  typeDrink,
} from '../helpers/screens';

describe('the signal', () => {
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions;

  test('a screen reader hears each change once, and no ticks', async () => {
    await openNight(2);
    await reopenAt('21:45');
    spoken.mockClear();
    for (let minutes = 0; minutes < 10; minutes++) await letTimePass(MINUTE);
    expect(spoken.mock.calls).toEqual([['Fits now', { queue: true }]]);
  });

  test('a screen reader hears the new signal first, and nothing cuts it off', async () => {
    await openNight(1);
    spoken.mockClear();
    await tap('repeat-drink');
    expect(spoken.mock.calls).toEqual([
      ['Wait until 21:50', { queue: true }],
      ['Beer logged at 20:00', { queue: true }],
    ]);
  });

  test('no timer runs in the background', async () => {
    await openNight(2);
    await letTimePass(5000);
    await setAppState('background');
    await letTimePass(5000);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a clock that is behind is named, and the drinks count as now', async () => {
    await openNight(2);
    await reopenAt('17:00');
    expectText('notice', 'This phone says Fri 8 Jan 2027, 17:00');
    expectText('signal', 'Wait until 18:50');
  });

  test('a night that goes stale on screen ends on the next tick', async () => {
    await openNight();
    await reopenAt('43:59');
    await letTimePass(MINUTE);
    expectText('notice', 'ended automatically');
  });

  test('a value just above the maximum is not shown equal to it', async () => {
    await openNight(3);
    await reopenAt('22:07');
    expectText('signal', 'Above your maximum', 'Estimated 0.051 %', 'Maximum 0.050 %');
  });

  test('one tap explains tonight’s own sum', async () => {
    await openNight(2);
    await reopenAt('21:00');
    await tap('explain');
    expectText('arithmetic', '26.0 g', 'Before elimination0.055 %', 'so far− 0.015 %', '= 0.040 %');
  });
});

describe('logging', () => {
  test('under green, the Cocktail gives its own time, and still logs', async () => {
    await openNight(1);
    expectText('signal', 'Fits now');
    await tap('add-drink');
    expect(get('tile-wine')).not.toHaveTextContent(/before|fit/i);
    expectText('tile-cocktail', 'Not before 21:00');
    await tap('tile-cocktail');
    expectText('signal', 'heading to 0.064 %', 'above the maximum');
  });

  test('saving a Cocktail untouched, in another unit, changes no grams', async () => {
    const world = await openNight();
    await tap('add-drink', 'tile-cocktail');
    const [{ gramsAlcohol }] = world.drinks;
    await tap('drink-row', 'unit-floz', 'drink-save');
    expect(world.drinks[0].gramsAlcohol).toBe(gramsAlcohol);
  });

  test('more than six standard drinks asks once, and Back returns to the form', async () => {
    const world = await openNight();
    await typeDrink('Punch', '1500', '40');
    await tap('drink-save');
    await pressBack();
    expect(get('drink-volume')).toHaveDisplayValue('1500');
    await tap('drink-save', 'confirm', 'drink-row');
    await fill({ 'drink-name': 'Bowl' });
    await tap('drink-save');
    expect(world.drinks).toMatchObject([{ name: 'Bowl' }]);
  });

  test.each([
    [{ 'drink-volume': '1,000' }, /Thousands or decimals/],
    [{ 'drink-abv': '4,5,1' }, /more than one decimal mark/],
    [{ 'drink-volume': '1e3' }, /not one plain number/],
    [{ 'drink-volume': '12abc' }, /Only ml, cl, dl, l or fl oz may follow/],
    [{ 'drink-name': 'x'.repeat(61) }, /at most 60 characters/],
  ])('%j is named as the problem', async (values, message) => {
    await openNight();
    await typeDrink('', '330', '5');
    await fill(values);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(get('drink-save')).toBeDisabled();
  });

  test('a time before the night’s start moves it, and Undo takes back both', async () => {
    const world = await openNight();
    await reopenAt('20:20');
    await tap('add-drink', 'ago-30');
    expectText('drink-when', 'At 19:50. The night will start then.');
    await tap('tile-wine');
    expect([world.night.startAt, world.drinks[0].consumedAt]).toEqual([iso('19:50'), iso('19:50')]);
    await tap('undo');
    expect([world.night.startAt, world.drinks]).toEqual([iso('20:00'), []]);
  });

  test('a night of 500 of the largest drinks stays readable, and refuses the next', async () => {
    await openApp(
      async (world) => {
        await world.plan();
        await world.drink(500, LARGEST);
        await world.setClock('43:00');
      },
      { profile: { weightKg: 30, sex: 'female' } },
    );
    expectText('signal', 'Above your maximum', 'emergency number');
    expect(all('drink-row')).toHaveLength(30);
    await tap('drinks-earlier');
    expect(all('drink-row')).toHaveLength(60);
    await tap('repeat-drink', 'night-same');
    expectShown(/at most 500 drinks/);
  });

  test('haptics use only the calls that need no permission', async () => {
    await openNight(1);
    await tap('repeat-drink');
    const counts = [performAndroidHapticsAsync, impactAsync, notificationAsync].map(
      ({ mock }) => mock.calls.length,
    );
    expect(counts).toEqual(Platform.OS === 'android' ? [2, 0, 0] : [0, 1, 1]);
  });
});

describe('plans', () => {
  test('holding the stepper repeats, and stops exactly at 0.150', async () => {
    const world = await openApp();
    await tap('plan-open');
    fireEvent(get('plan-max-up'), 'longPress');
    for (let repeats = 0; repeats < 25; repeats++) await letTimePass(140);
    expect(get('plan-max-up')).toBeDisabled();
    await tap('plan-start');
    expect(world.night.maxBacPct).toBe(0.15);
  });

  test('the sheet says before Start that nothing can fit', async () => {
    await openApp(undefined, { profile: { sex: 'female', weightKg: 44 } });
    await tap('plan-open');
    expectShown('No standard drink fits this maximum');
    expect(get('plan-start')).toBeEnabled();
  });

  test('last time’s plan is one tap more', async () => {
    const world = await openApp(async (seeded) => {
      await seeded.pastNight('20:00', 0, { maxBacPct: 0.04, plannedEndMs: at('25:00') });
      await seeded.setClock('69:00');
    });
    await tap('plan-open', 'plan-last', 'plan-start');
    expect(world.night).toMatchObject({ maxBacPct: 0.04, plannedEndAt: iso('73:00') });
  });

  test('a night can start earlier, by 12 hours at most', async () => {
    const world = await openApp();
    await tap('plan-open', 'plan-earlier');
    await pickTime('plan-start-time', '07:59');
    expectShown(/The earliest is 08:00/);
    expect(get('plan-start')).toBeDisabled();
    await pickTime('plan-start-time', '18:30');
    await tap('plan-start');
    expect(world.night.startAt).toBe(iso('18:30'));
  });

  test('an end that passes while the sheet is open becomes an error, not tomorrow', async () => {
    await openApp();
    await tap('plan-open', 'plan-set-end');
    await pickTime('plan-end-time', '20:01');
    await letTimePass(MINUTE);
    expectShown('The end must be later than now.');
    expect(get('plan-start')).toBeDisabled();
    await tap('plan-open-ended');
    expect(get('plan-start')).toBeEnabled();
  });

  test('raising the maximum asks first, lowering does not, and History notes the raise', async () => {
    const world = await openNight(2);
    await tap('plan-edit', 'plan-max-down', 'plan-save');
    expect(world.night.maxBacPct).toBe(0.045);
    await reopenAt('21:00');
    await tap('plan-edit', 'plan-max-up', 'plan-max-up', 'plan-save');
    expect(world.night.maxBacPct).toBe(0.045);
    await tap('confirm', 'end-night', 'confirm', 'tab-history');
    expectText('history-row', 'Kept max 0.050 % (raised)');
    await tap('history-row');
    expectText('night-facts', 'First maximum0.050 %', 'Changed at 21:000.055 %');
  });

  test('History notes a raise that was taken back, too', async () => {
    await openNight(1);
    await tap('plan-edit', 'plan-max-up', 'plan-save', 'confirm');
    await tap('plan-edit', 'plan-max-down', 'plan-save', 'end-night', 'confirm', 'tab-history');
    expectText('history-row', '(raised)');
  });

  test('once the end has passed, Tonight offers End night and logging stays open', async () => {
    await openNight(1, { plannedEndMs: at('21:00') });
    await reopenAt('21:01');
    expectText('signal', 'Your planned end at 21:00 has passed.');
    expect(get('end-night')).toBeEnabled();
    await tap('repeat-drink');
    expect(all('drink-row')).toHaveLength(2);
  });
});
