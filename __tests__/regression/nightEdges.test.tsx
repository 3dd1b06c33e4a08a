import { within } from '@testing-library/react-native';
import { at, iso, MINUTE } from '../helpers/samples';
import {
  all,
  expectNotShown,
  expectText,
  fill,
  get,
  letTimePass,
  openAfterBeers,
  openApp,
  openNight,
  pickTime,
  reopenAt,
  tap,
  typeDrink,
} from '../helpers/screens';

describe('Friday’s night, still open on Saturday evening', () => {
  const open = (now) => openAfterBeers(['22:00', '23:00'], now);

  test('gives way to a new night, and stays at 0.032 %, kept', async () => {
    await open('44:00');
    expect(all('signal-green')).toEqual([]);
    await tap('add-drink', 'night-new', 'tile-beer');
    expectText('drink-row', 'Beer20:00');
    await tap('tab-history');
    expectText('history-row', 'Fri 8 Jan', '2 drinks', '0.032 %', 'Kept max');
  });

  test('ends by itself under a half-typed drink, which starts a new night', async () => {
    const world = await open('45:59');
    await tap('add-drink', 'night-same', 'drink-custom');
    await fill({ 'drink-name': 'Cider', 'drink-volume': '500' });
    await letTimePass(2 * MINUTE);
    await fill({ 'drink-abv': '5' });
    await tap('drink-save');
    expect(world.state.active.drinks).toMatchObject([{ name: 'Cider', consumedAt: iso('46:01') }]);
  });
});

test('eight beers give a neutral card at breakfast, until the user is still out', async () => {
  await openAfterBeers(
    Array.from({ length: 8 }, (_, half) => at('20:00') + half * 30 * MINUTE),
    '33:00',
  );
  expectText('signal-neutral', 'Last drink: Fri 23:30');
  expectText('current-bac', '0.024 %');
  expectNotShown(/Fits/);
  expect(all('drink-row')[0]).toHaveTextContent(/Fri 23:30/);
  expect(within(get('signal')).getByTestId('end-night')).toBeOnTheScreen();
  await tap('still-out');
  expectText('signal', 'Fits now');
});

test.each([
  ['ended at 09:30', ['end-night', 'confirm', 'last-night-add'], []],
  ['never ended', ['add-drink', 'night-forgotten'], ['end-night', 'confirm']],
])('a forgotten beer in a night %s lands at 21:40', async (_, before, after) => {
  await openAfterBeers(['21:00', '21:40'], '33:30');
  await tap(...before);
  expectText('drink-when', 'Fri 8 Jan, 21:40');
  await tap('tile-beer', ...after);
  expectText('last-night', 'Estimated 0.000 %', 'Peak 0.065 %', 'Exceeded max');
});

test.each(['20:00', '19:45'])('in an auto-ended night, %s means Friday', async (clock) => {
  const world = await openNight();
  await reopenAt('21:10');
  await tap('add-drink', 'tile-beer');
  await reopenAt('46:00');
  await tap('tab-history', 'history-row', 'night-edit', 'drink-row');
  await pickTime('drink-time', clock);
  await tap('drink-save');
  expect(world.drinks[0].consumedAt).toBe(iso(clock));
});

test('the emergency line outlasts End night', async () => {
  await openNight();
  await tap('add-drink', 'tile-cocktail', ...Array(5).fill('repeat-drink'));
  await reopenAt('20:40');
  await tap('end-night', 'confirm');
  expectText('last-night', '0.255 %', 'emergency number');
});

test('an estimate that is shown heading to 0.200 % has the emergency line', async () => {
  await openNight(0, {}, { sex: 'female', weightKg: 44 });
  await typeDrink('', '635.5', '10');
  await tap('drink-save');
  expectText('signal', 'heading to 0.200 %', 'emergency number');
});

test('at 01:10, a last plan until 01:00 is offered as open-ended', async () => {
  await openApp(async (world) => {
    await world.pastNight('20:00', 0, { plannedEndMs: at('25:00') });
    await world.setClock('49:10');
  });
  await tap('plan-open');
  expectText('plan-last', 'open-ended');
});
