import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { iso } from '../helpers/samples';
import {
  expectText,
  fill,
  letTimePass,
  openAfterBeers,
  openApp,
  openNight,
  pickTime,
  tap,
  typeDrink,
} from '../helpers/screens';

const withRecents = (count) =>
  openApp(async (world) => {
    await world.plan();
    for (let index = 1; index <= count; index++) {
      await world.drink(1, { name: `Own ${index}`, remember: true });
    }
  });

test('a double tap on a recent drink’s bin removes one, which keeps its place as its Undo', async () => {
  const world = await withRecents(3);
  const before = world.state.presets;
  await tap('add-drink');
  await letTimePass(1000);
  await tap('recent-remove');
  await letTimePass(220);
  expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('tap-shield')).toBeOnTheScreen();
  expect(world.state.presets).toEqual(before.slice(1));
  await tap('undo');
  expect(world.state.presets).toEqual(before);
});

test('a draft comes back whole, with its time and its share', async () => {
  const world = await openAfterBeers(['20:00'], '21:00');
  await typeDrink('Cider', '500', '5');
  await pickTime('drink-time', '20:15');
  await tap('share-50', 'sheet-close', 'add-drink', 'drink-custom', 'drink-save');
  expect(world.drinks[0]).toMatchObject({ name: 'Cider', share: 0.5, consumedAt: iso('20:15') });
});

test('correcting 44 ml to 440 corrects the recent drink', async () => {
  await openNight();
  await typeDrink('IPA', '44', '4.6');
  await tap('drink-save', 'confirm', 'drink-row');
  await fill({ 'drink-volume': '440' });
  await tap('drink-save', 'add-drink');
  expectText('tile-recent', '440 ml');
});

test('undoing a ninth recent drink in fl oz brings back the eighth, and ml', async () => {
  const world = await withRecents(8);
  const before = world.file.rows();
  await typeDrink('Ninth', '12', '5');
  await tap('unit-floz', 'drink-save');
  expect(world.state.profile.volumeUnit).toBe('floz');
  await tap('undo');
  expect(world.file.rows()).toEqual(before);
});
