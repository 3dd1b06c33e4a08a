import { TZDate } from '@date-fns/tz';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Modal, Platform } from 'react-native';
import { Root } from '@/app/root';
import { at } from './samples';
import { createWorld } from './world';

export const get = (id) => screen.getByTestId(id);
export const all = (id) => screen.queryAllByTestId(id);

const OVER_A_FRAME_MS = 20;

/** Lets the store's queue run to its end. No frame is drawn. */
export const finishWork = () => act(() => new Promise(setImmediate));

/** The same, and then all that waits for the next frame. */
export async function settle() {
  await finishWork();
  await act(() => jest.advanceTimersByTimeAsync(OVER_A_FRAME_MS));
  for (const chart of all('chart'))
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 334 } } });
}

/** The whole app at 20:00 on real SQL, after `prepare` has set up its data. */
export async function openApp(prepare = async (_world) => {}, options = {}) {
  jest.setSystemTime(at('20:00'));
  const world = await createWorld(options);
  await prepare(world);
  jest.setSystemTime(world.clockMs);
  world.store = world.newStore(() => Date.now());
  void world.store.actions.open();
  render(<Root store={world.store} />);
  await settle();
  return world;
}

export const openFreshInstall = () => openApp(undefined, { profile: null });

export async function openProfileSetup() {
  const world = await openFreshInstall();
  await tap('gate-age', 'gate-understand', 'gate-continue');
  return world;
}

/** A night from the first of these times, with a beer at each, opened at `now`. */
export const openAfterBeers = (times, now, plan = {}) =>
  openApp(async (world) => {
    await world.setClock(times[0]);
    await world.plan(plan);
    await world.drinkAt(times);
    await world.setClock(now);
  });

export const openNight = (beers = 0, plan = {}, profile = {}) =>
  openApp(
    async (world) => {
      await world.plan(plan);
      await world.drink(beers);
    },
    { profile },
  );

export async function tap(...ids) {
  for (const id of ids) {
    fireEvent.press(screen.getAllByTestId(id)[0]);
    await settle();
  }
}

export async function fill(values) {
  for (const [id, text] of Object.entries(values)) fireEvent.changeText(get(id), text);
  await settle();
}

export async function typeDrink(name, volume, abv) {
  await tap('add-drink', 'drink-custom');
  await fill({ 'drink-name': name, 'drink-volume': volume, 'drink-abv': abv });
}

/** Opens the platform's own picker, and answers it in the zone that it was given. */
async function pick(id, ...fields) {
  await tap(id);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : get('time-wheel').props;
  const date = new Date(+new TZDate(...fields, picker.timeZoneName));
  await act(async () => picker.onValueChange({}, date));
  await (Platform.OS === 'android' ? settle() : tap(id));
  return picker;
}

/** A time picker knows nothing of the right day, nor a date picker of the right time. */
export const pickTime = (id, clock) => pick(id, 2001, 0, 1, ...clock.split(':').map(Number));
export const pickDate = (id, year, month, day) => pick(id, year, month - 1, day, 3, 33);

export async function setAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.forEach(([, listener]) => listener(status)));
  await settle();
}

/** Locks the phone, and unlocks it at `time`. No timer runs in between. */
export async function reopenAt(time) {
  await setAppState('background');
  jest.setSystemTime(typeof time === 'string' ? at(time) : time);
  await setAppState('active');
}

export async function letTimePass(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await settle();
}

export async function pressBack() {
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await settle();
}

export function chartLabels() {
  return within(get('chart'))
    .UNSAFE_queryAllByType('RNSVGTSpan')
    .map(({ props }) => props.content);
}

/** Like `toHaveTextContent`, for a part of the text. */
export function expectText(id, ...parts) {
  for (const part of parts) expect(get(id)).toHaveTextContent(part, { exact: false });
}

export const expectShown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const expectNotShown = (text) => expect(screen.queryAllByText(text)).toEqual([]);
