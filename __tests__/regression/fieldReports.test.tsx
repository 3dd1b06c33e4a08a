import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { phone } from '../helpers/phoneSettings';
import { at, iso, MINUTE } from '../helpers/samples';
import {
  all,
  chartLabels,
  expectShown,
  expectText,
  fill,
  get,
  letTimePass,
  openApp,
  openFreshInstall,
  openNight,
  pickTime,
  pressBack,
  reopenAt,
  settle,
  tap,
  typeDrink,
} from '../helpers/screens';

// Faults that people have reported against similar apps. Number 20, large text, is a browser test.

const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);

test('1. a backdated drink gives the same estimate as one logged in order', async () => {
  await openNight();
  await reopenAt('24:00');
  await tap('add-drink', 'tile-beer');
  await typeDrink('', '330', '5');
  await pickTime('drink-time', '20:00');
  await tap('drink-save');
  await reopenAt('24:30');
  expectText('current-bac', '0.020 %');
});

test('2. deleting a drink lowers the peak and shortens the wait', async () => {
  await openNight(3);
  expectText('signal', 'Wait until 23:40', 'heading to 0.075 %');
  await tap('drink-row', 'drink-delete');
  expectText('signal', 'Wait until 21:50', 'heading to 0.047 %');
});

test('3. any size works without making a preset first', async () => {
  await openNight();
  await typeDrink('', '568', '4.5');
  expectText('drink-grams', '20.2 g', '1.4 standard drinks');
  await tap('drink-save');
  expectText('drink-row', 'Drink', '20.2 g');
});

test('4. the same custom drink twice makes one recent tile', async () => {
  await openNight();
  for (const name of ['IPA', ' ipa ']) {
    await typeDrink(name, '440', '4.6');
    await tap('drink-save');
  }
  await tap('add-drink');
  expectText('tile-recent', 'IPA', '16.0 g');
});

test('5. a decimal comma is a decimal mark, and stays as typed', async () => {
  await openNight();
  await typeDrink('', '330', '4,');
  expect(get('drink-abv')).toHaveDisplayValue('4,');
  for (const abv of ['4,5', '4.5']) {
    await fill({ 'drink-abv': abv });
    expectText('drink-grams', '11.7 g');
  }
});

test('6. fluid ounces are US ones', async () => {
  await openNight();
  await tap('add-drink', 'drink-custom', 'unit-floz');
  await fill({ 'drink-volume': '12', 'drink-abv': '5' });
  expectText('drink-grams', '14.0 g');
});

test('7. toggling kg and lb does not drift', async () => {
  const world = await openFreshInstall();
  await tap('gate-age', 'gate-understand', 'gate-continue', 'profile-sex-male', 'unit-lb');
  await fill({ 'profile-weight': '154' });
  await tap('profile-save', 'tab-settings', 'settings-profile', 'unit-kg');
  expect(get('profile-weight')).toHaveDisplayValue('69.85');
  for (let rounds = 0; rounds < 5; rounds++) await tap('unit-st', 'unit-kg', 'unit-lb');
  expect(get('profile-weight')).toHaveDisplayValue('154');
  await tap('profile-save');
  expect(world.file.rows().profile).toMatchObject([
    { weightKg: expect.closeTo(69.85322, 5), weightUnit: 'lb' },
  ]);
});

test('8. the standard size changes the count, and not the curve', async () => {
  await openNight(1);
  for (const [grams, count] of [
    [10, '1.3 standard'],
    [8, '1.6 units'],
    [14, '0.9 standard'],
  ]) {
    await tap(
      'tab-settings',
      'settings-standard',
      `standard-${grams}`,
      'setting-save',
      'tab-tonight',
    );
    expect(chartLabels()).toContain('Peak 0.020 %');
    await tap('add-drink');
    expectText('tile-beer', count);
    await tap('sheet-close');
  }
});

test('9. a night across midnight is one row, dated by its start', async () => {
  await openApp((world) => world.setClock('22:00'));
  await tap('plan-open', 'plan-start');
  await reopenAt('25:30');
  await tap('add-drink', 'tile-beer', 'end-night', 'confirm', 'tab-history');
  expectText('history-row', 'Fri 8 Jan', '1 drink');
});

test('10. an end time is the next one, and a drink time the last one', async () => {
  const world = await openApp((seeded) => seeded.setClock('22:00'));
  await tap('plan-open', 'plan-set-end');
  await pickTime('plan-end-time', '01:00');
  expectShown('Tomorrow, in 3 h');
  await tap('plan-start');
  await reopenAt('24:20');
  await typeDrink('', '330', '5');
  await pickTime('drink-time', '23:50');
  expectShown('Yesterday');
  await tap('drink-save');
  expect([world.night.plannedEndAt, world.drinks[0].consumedAt]).toEqual([
    iso('25:00'),
    iso('23:50'),
  ]);
});

test.each([
  ['19:59', 'That is before the night’s start at 20:00.'],
  ['21:01', 'That time has not come yet.'],
])('11. a drink at %s is outside a night from 20:00 to 21:00', async (clock, message) => {
  await openNight();
  await reopenAt('21:00');
  await typeDrink('', '330', '5');
  await pickTime('drink-time', clock);
  expectShown(message);
  expect(get('drink-save')).toBeDisabled();
  await pickTime('drink-time', '20:00');
  expect(get('drink-save')).toBeEnabled();
});

test('12. the skipped hour of spring does not shift the peak', async () => {
  phone.timeZone = 'Europe/Berlin';
  await openApp((world) => world.setClock(Date.parse('2027-03-28T00:50Z')));
  await tap('plan-open', 'plan-start', 'add-drink', 'tile-beer');
  expectText('drink-row', '01:50');
  expectText('signal', 'heading to 0.020 % at 03:20');
});

test('13. drinks in the repeated hour of autumn keep their order and their times', async () => {
  phone.timeZone = 'Europe/Berlin';
  const times = ['2027-10-31T01:30:00.000Z', '2027-10-31T00:30:00.000Z'];
  const world = await openApp(async (seeded) => {
    await seeded.setClock(Date.parse(times[0]));
    await seeded.plan({ startMs: Date.parse(times[1]) });
    for (const time of times) await seeded.drink(1, { atMs: Date.parse(time) });
  });
  for (const [index, name] of ['Later', 'Earlier'].entries()) {
    fireEvent.press(all('drink-row')[index]);
    await fill({ 'drink-name': name });
    await pickTime('drink-time', '02:30');
    await tap('drink-save');
    expect(all('drink-row')[index]).toHaveTextContent(new RegExp(`${name}02:30`));
  }
  expect(world.drinks.map(({ consumedAt }) => consumedAt)).toEqual(times);
});

test('14. the signal is right at once after the phone was locked', async () => {
  await openNight(2);
  await reopenAt('21:50');
  expectText('signal', 'Fits now');
});

test('15. a double tap on a tile or on Save logs one drink', async () => {
  const world = await openNight();
  const doubleTap = async (id) => {
    const target = get(id);
    fireEvent.press(target);
    fireEvent.press(target);
    await settle();
  };
  await tap('add-drink');
  await doubleTap('tile-beer');
  await typeDrink('', '330', '5');
  await doubleTap('drink-save');
  expect(world.file.rows().drinks).toHaveLength(2);
});

test('16. no path holds NaN, with no drinks, no width or a drink too weak to show', async () => {
  const paths = () =>
    screen
      .UNSAFE_queryAllByType('RNSVGPath')
      .map(({ props }) => props.d)
      .join();
  await openNight();
  expect(paths()).toMatch(/^[MLZlh\d .,-]+$/);
  await typeDrink('', '330', '0.5');
  await tap('drink-save');
  expect(paths()).toMatch(/^[MLZlh\d .,-]+$/);
  fireEvent(get('chart'), 'layout', { nativeEvent: { layout: { width: 0 } } });
  expect(paths()).toBe('');
});

test('17. Back closes a sheet and saves nothing, but what was typed comes back', async () => {
  const world = await openNight();
  await typeDrink('Cider', '500', '5');
  await pressBack();
  expect(all('sheet')).toEqual([]);
  expect(world.file.rows().drinks).toEqual([]);
  await tap('add-drink', 'drink-custom');
  expect(get('drink-name')).toHaveDisplayValue('Cider');
});

test('18. a sheet has its own gesture root, and closes on a long drag only', async () => {
  await openNight();
  await tap('add-drink');
  const roots = ancestorsOf(get('sheet-handle'))
    .map(({ type }) => type)
    .filter((type) => type === Modal || type === GestureHandlerRootView);
  expect(roots).toEqual([GestureHandlerRootView, Modal, GestureHandlerRootView]);
  const drag = async (translationY) => {
    act(() =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 0 }, { translationY }]),
    );
    await letTimePass(50);
  };
  await drag(30);
  expect(all('sheet')).toHaveLength(1);
  await drag(200);
  expect(all('sheet')).toEqual([]);
});

test.each([
  ['drink-abv', 'add-drink drink-custom'],
  ['drink-abv', 'end-night confirm tab-history history-row night-edit drink-row'],
  ['drink-abv', 'tab-history night-add past-night-save drink-custom'],
  ['profile-weight', 'tab-settings settings-profile'],
  ['wipe-word', 'tab-settings settings-wipe'],
])('19. no scroll view around %s swallows the first tap, after %s', async (field, taps) => {
  await openNight(1);
  await tap(...taps.split(' '));
  const modes = ancestorsOf(get(field))
    .filter(({ type }) => type === 'RCTScrollView')
    .map(({ props }) => props.keyboardShouldPersistTaps);
  expect(new Set(modes)).toEqual(new Set(['handled']));
});

test('the countdown runs by itself, and the card turns at the promised minute', async () => {
  await openNight(2);
  await reopenAt(at('21:48') + 20_000);
  expectText('countdown', '2 min');
  await letTimePass(MINUTE + 39_000);
  expectText('signal', 'Wait until 21:50', '1 min');
  await letTimePass(1000);
  expectText('signal', 'Fits now');
});
