import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import { Root } from '@/app/root';
import { createMemoryStorage } from '@/lib/storage/memoryStorage';
import { createAppStore } from '@/lib/store';
import { IPA, MAN } from '../helpers/samples';
import {
  all,
  expectShown,
  expectText,
  fill,
  get,
  openApp,
  openFreshInstall,
  openNight,
  settle,
  tap,
  typeDrink,
} from '../helpers/screens';
import { reportedBugs } from '../helpers/world';

const MESSAGE = "Couldn't save, try again";

const withTaps =
  (open, ...ids) =>
  async () => {
    const world = await open();
    await tap(...ids);
    return world;
  };
const night = () => openNight(1);
const pastNight = () => openApp((world) => world.pastNight('20:00', 1));
const staleNight = () => openApp((world) => world.plan().then(() => world.setClock('45:00')));
const nightSeenAt = (time) => () =>
  openApp(async (world) => {
    await world.plan();
    await world.drink();
    await world.setClock(time);
  });
const withRecent = () =>
  openApp((world) => world.plan().then(() => world.drink(1, { ...IPA, remember: true })));

test.each([
  [
    'profile-save',
    withTaps(openFreshInstall, 'gate-age', 'gate-understand', 'gate-continue', 'profile-sex-male'),
    { 'profile-weight': '70,5' },
  ],
  ['profile-save', withTaps(night, 'tab-settings', 'settings-profile'), { 'profile-weight': '80' }],
  [
    'setting-save',
    withTaps(night, 'tab-settings', 'settings-standard'),
    { 'standard-grams': '12' },
  ],
  ['unit-permille', withTaps(night, 'tab-settings'), {}],
  ['plan-start', withTaps(openApp, 'plan-open'), {}],
  ['confirm', withTaps(night, 'plan-edit', 'plan-max-up', 'plan-save'), {}],
  ['tile-wine', withTaps(night, 'add-drink'), {}],
  ['recent-remove', withTaps(withRecent, 'add-drink'), {}],
  ['repeat-drink', night, {}],
  ['undo', withTaps(night, 'repeat-drink'), {}],
  ['drink-save', withTaps(night, 'drink-row'), { 'drink-volume': '500' }],
  ['drink-delete', withTaps(night, 'drink-row'), {}],
  ['confirm', withTaps(night, 'end-night'), {}],
  ['confirm', withTaps(pastNight, 'tab-history', 'history-row', 'night-delete'), {}],
  ['notice-dismiss', staleNight, {}],
  ['night-resume', pastNight, {}],
  ['tile-beer', withTaps(pastNight, 'last-night-add'), {}],
  ['still-out', nightSeenAt('33:00'), {}],
  ['night-new', withTaps(nightSeenAt('33:00'), 'repeat-drink'), {}],
  ['clock-repair', nightSeenAt('19:00'), {}],
  ['past-night-save', withTaps(openApp, 'tab-history', 'night-add'), {}],
  ['region-DE', withTaps(night, 'tab-settings', 'settings-region'), {}],
])(
  '%#: when %s cannot write, it says so, keeps the input, and works on retry',
  async (id, open, typed) => {
    const world = await open();
    await fill(typed);
    const before = world.file.rows();
    world.file.failWhen = (sql) => sql === 'COMMIT';
    await tap(id);
    expectShown(MESSAGE);
    expect(world.file.rows()).toEqual(before);
    for (const [field, text] of Object.entries(typed)) expect(get(field)).toHaveDisplayValue(text);

    world.file.failWhen = null;
    await tap(id);
    expect(screen.queryByText(MESSAGE)).toBeNull();
    expect(world.file.rows()).not.toEqual(before);
  },
);

test('after two failed saves, the retry stores exactly one drink', async () => {
  const world = await openNight();
  await typeDrink('Cider', '500', '5');
  world.file.failWhen = (sql) => sql.includes('INTO presets');
  await tap('drink-save', 'drink-save');
  world.file.failWhen = null;
  await tap('drink-save');
  expect(world.file.rows().drinks).toMatchObject([{ name: 'Cider' }]);
});

test('a failed repeat is not still reported after the drink is logged another way', async () => {
  const world = await night();
  world.file.failWhen = (sql) => sql === 'COMMIT';
  await tap('repeat-drink');
  world.file.failWhen = null;
  await tap('add-drink', 'tile-beer');
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('History says when older nights cannot be read, and Retry reads them', async () => {
  const world = await openApp((seeded) => seeded.longHistory());
  await tap('tab-history');
  world.file.failWhen = () => true;
  fireEvent(get('history'), 'endReached');
  await settle();
  expectShown('Couldn’t read your history.');
  world.file.failWhen = null;
  await tap('retry');
  expect(world.state.history.nights).toHaveLength(80);
});

test('Delete all data says so if the file cannot be deleted', async () => {
  const world = await withTaps(night, 'tab-settings', 'settings-wipe')();
  await fill({ 'wipe-word': 'delete' });
  world.file.failWhen = (sql) => sql.includes('DELETE FROM');
  jest.spyOn(world.file, 'delete').mockRejectedValueOnce(new Error('Busy'));
  await tap('confirm');
  expectShown(MESSAGE);
  await tap('confirm');
  expect(get('gate-age')).toBeOnTheScreen();
});

test('a drink that is stored but cannot be read back is no failed save, and leaves no signal', async () => {
  const world = await night();
  world.file.failWhen = (sql) => sql.includes('SELECT');
  await tap('repeat-drink');
  expectShown('Your data can’t be read');
  expect([...screen.queryAllByText(MESSAGE), ...all('signal')]).toEqual([]);
  world.file.failWhen = null;
  await tap('retry');
  expectText('signal', 'Wait until 21:50');
});

test('an unreadable database is not a first run, and Retry opens it', async () => {
  const world = await openApp(async ({ file }) => (file.failWhen = () => true));
  expectShown('Your data can’t be read');
  expect(all('gate-age')).toEqual([]);
  world.file.failWhen = null;
  await tap('retry');
  expectShown('No night planned');
});

test('a crash takes the signal away, and Retry brings it back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const world = await openNight(1);
  act(() => world.store.setState({ profile: { ...world.state.profile, weightKg: NaN } }));
  logged.mockRestore();
  expectShown('Something went wrong');
  expect(all('signal')).toEqual([]);
  await tap('retry');
  expectText('signal', 'Fits now');
});

test('the splash holds until the data is in, with no flash of the gate', async () => {
  const storage = createMemoryStorage();
  await storage.save({ profile: { id: 'me', ...MAN } });
  let finishLoading;
  const load = () => new Promise((resolve) => (finishLoading = () => resolve(storage.load())));
  const store = createAppStore({
    storage: { ...storage, load },
    now: Date.now,
    newId: () => 'id',
    onError: (error) => reportedBugs.push(error),
  });
  void store.actions.open();
  render(<Root store={store} />);
  await settle();
  expect(hideSplash).not.toHaveBeenCalled();
  expect(all('gate-age')).toEqual([]);

  finishLoading();
  await settle();
  expect(hideSplash).toHaveBeenCalled();
  expectShown('No night planned');
});
