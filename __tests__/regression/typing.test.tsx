import { fireEvent, screen } from '@testing-library/react-native';
import {
  all,
  expectShown,
  expectText,
  fill,
  get,
  openApp,
  openNight,
  openProfileSetup,
  tap,
  typeDrink,
} from '../helpers/screens';

test('154 and then lb is 154 lb, and three beers wait until 23:40', async () => {
  await openProfileSetup();
  await fill({ 'profile-weight': '154' });
  await tap('unit-lb');
  expect(get('profile-weight')).toHaveDisplayValue('154');
  await tap('profile-sex-male', 'profile-save', 'plan-open', 'plan-start');
  await tap('add-drink', 'tile-beer', 'repeat-drink', 'repeat-drink');
  expectText('signal', 'Wait until 23:40');
});

test.each([
  ['16', 'unit-floz', '18.7 g'],
  ['33', 'unit-cl', '13.0 g'],
])('a volume of %s and then %s is %s', async (volume, unit, grams) => {
  await openNight();
  await typeDrink('', volume, '5');
  await tap(unit, 'drink-save');
  expectText('drink-row', grams);
});

test.each([
  ['40', '5'],
  ['150', '0.12'],
])('%s ml at %s %% is asked about, once', async (volume, abv) => {
  const world = await openNight();
  await typeDrink('', volume, abv);
  await tap('drink-save');
  expectShown('Is it this small?');
  expect(world.drinks).toEqual([]);
  await tap('confirm');
  expect(world.drinks).toHaveLength(1);
});

test('180 with kg selected is echoed as 397 lb and asked about, and lb then mends it', async () => {
  const world = await openProfileSetup();
  await fill({ 'profile-weight': '180' });
  expectShown('That is 397 lb.');
  await tap('profile-sex-male', 'profile-save');
  expectShown('Is the unit right?');
  await tap('cancel', 'unit-lb', 'profile-save');
  expect(world.state.profile.weightKg).toBeCloseTo(81.6, 1);
});

test.each([
  ['33 cl', 330],
  ['0,1 l', 100],
])('%j is %d ml', async (volume, volumeMl) => {
  const world = await openNight();
  await typeDrink('', volume, '12');
  await tap('drink-save');
  expect(world.drinks).toMatchObject([{ volumeMl }]);
});

test.each([
  [[], { 'profile-weight': '9 st 7' }],
  [['unit-st'], { 'profile-weight': '9', 'profile-weight-pounds': '7' }],
])('after %j, %j is 60.3 kg', async (taps, typed) => {
  const world = await openProfileSetup();
  await tap(...taps);
  await fill(typed);
  await tap('profile-sex-female', 'profile-save');
  expect(world.state.profile.weightKg).toBeCloseTo(60.3, 1);
});

test('30 kg shows as 66.1 lb, which can be typed back', async () => {
  const world = await openApp(undefined, { profile: { weightKg: 30 } });
  await tap('tab-settings', 'settings-profile', 'unit-lb');
  expect(get('profile-weight')).toHaveDisplayValue('66.1');
  await fill({ 'profile-weight': '66.1' });
  await tap('profile-save');
  expect(world.state.profile).toMatchObject({ weightKg: 30, weightUnit: 'lb' });
});

test('the first digit of 70 is no error until the field is left', async () => {
  await openProfileSetup();
  await fill({ 'profile-weight': '7' });
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(get('profile-weight'), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent('Must be from 30 to 300 kg.');
});

test('with a weight but no sex, the form says what is missing', async () => {
  await openProfileSetup();
  await fill({ 'profile-weight': '70' });
  expectText('profile-missing', 'Choose a sex');
});

test('with 8 g set, an emptied size stays 8 g', async () => {
  const world = await openApp(undefined, { profile: { standardDrinkGrams: 8 } });
  await tap('tab-settings', 'settings-standard');
  await fill({ 'standard-grams': '' });
  await tap('setting-save');
  expect([all('sheet'), world.state.profile.standardDrinkGrams]).toEqual([[], 8]);
});
