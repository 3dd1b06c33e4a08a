import { fireEvent } from '@testing-library/react-native';
import {
  all,
  expectNotShown,
  expectShown,
  expectText,
  finishWork,
  get,
  openApp,
  openNight,
  settle,
  tap,
} from '../helpers/screens';

const MESSAGE = "Couldn't save, try again";

test('a night that fails to open says so again on Retry, or opens', async () => {
  const world = await openApp((seeded) => seeded.pastNight('20:00', 2));
  await tap('tab-history');
  world.file.failWhen = () => true;
  await tap('history-row', 'retry');
  expectShown('Couldn’t read your history.');
  world.file.failWhen = null;
  await tap('retry');
  expectText('night-peak', '0.047 %');
});

test('a failed setting is no longer reported once another is saved', async () => {
  const world = await openApp();
  world.file.failWhen = (sql) => sql === 'COMMIT';
  await tap('tab-settings', 'unit-permille');
  expectShown(MESSAGE);
  world.file.failWhen = null;
  await tap('clock-12');
  expectNotShown(MESSAGE);
});

test('a tile pressed again between the new signal and the sheet’s going logs one drink', async () => {
  const world = await openNight(1);
  await tap('add-drink');
  for (let press = 0; press < 2; press++) {
    fireEvent.press(get('tile-beer'));
    await finishWork();
  }
  expectText('signal', 'Wait until 21:50');
  await settle();
  expect(all('sheet')).toEqual([]);
  expect(world.file.rows().drinks).toHaveLength(2);
});

describe('a slow save whose sheet has given way to another', () => {
  async function saveSlowly(failWhen) {
    const world = await openNight();
    const resume = world.file.stall();
    await tap('add-drink', 'tile-beer');
    expect(all('drink-row')).toEqual([]);
    await tap('sheet-close', 'plan-edit');
    world.file.failWhen = failWhen;
    resume();
    await settle();
    expectText('sheet', 'Edit plan');
    await tap('sheet-close');
  }

  test('leaves that one open, and stores the drink', async () => {
    await saveSlowly(null);
    expectText('drink-row', 'Beer');
  });

  test('is still reported if it fails', async () => {
    await saveSlowly(() => true);
    expectShown('Your last change was not saved.');
  });
});
