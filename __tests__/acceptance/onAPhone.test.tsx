import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal, Platform, StyleSheet } from 'react-native';
import { THEMES } from '@/constants/theme';
import { phone } from '../helpers/phoneSettings';
import { at, iso } from '../helpers/samples';
import {
  all,
  expectShown,
  expectText,
  fill,
  finishWork,
  get,
  letTimePass,
  openAfterBeers,
  openApp,
  openNight,
  openProfileSetup,
  pickDate,
  pickTime,
  pressBack,
  reopenAt,
  setAppState,
  settle,
  tap,
  typeDrink,
} from '../helpers/screens';

describe('the native pickers', () => {
  test('a past night takes its date from one and its start from the other', async () => {
    phone.timeZone = 'America/Los_Angeles';
    const world = await openApp();
    await tap('tab-history', 'night-add');
    expect(await pickDate('past-night-date', 2026, 12, 31)).toMatchObject({ mode: 'date' });
    expect(await pickTime('past-night-time', '22:15')).toMatchObject({ mode: 'time' });
    await tap('past-night-save', 'tile-wine');
    expect(world.night.startAt).toBe('2027-01-01T06:15:00.000Z');
    expectShown('Thu 31 Dec 2026');
    expectText('drink-row', 'WineThu 22:15');
  });

  test('a date that has not come yet cannot be saved', async () => {
    await openApp();
    await tap('tab-history', 'night-add');
    await pickDate('past-night-date', 2027, 1, 9);
    expectShown('That time has not come yet.');
    expect(get('past-night-save')).toBeDisabled();
  });

  test('the time picker follows the clock setting, and the wheel is no wider than its sheet', async () => {
    await openApp(undefined, { profile: { clock24: false } });
    await tap('plan-open', 'plan-set-end');
    expect(await pickTime('plan-end-time', '23:30')).toMatchObject(
      Platform.select({
        android: { is24Hour: false },
        ios: { locale: 'en-US', style: { maxWidth: '100%' } },
      }),
    );
    expectText('plan-end-time', '11:30 PM');
  });
});

describe('Back', () => {
  test('closes a dialog first, over a sheet that has kept its views, in one Modal', async () => {
    await openNight();
    await typeDrink('Punch', '1500', '40');
    const field = get('drink-volume');
    await tap('drink-save');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    for (let view = field; view; view = view.parent) {
      expect(StyleSheet.flatten(view.props.style)?.display).toBeUndefined();
    }
    await pressBack();
    expect(get('drink-volume') === field).toBe(true);
    await pressBack();
    expect(all('sheet')).toEqual([]);
  });

  test('goes from a night to History, then to Tonight, and then leaves the app', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openApp((world) => world.pastNight('20:00', 1));
    await tap('tab-history', 'history-row');
    const handled = [];
    for (const id of ['history-row', 'plan-open', 'plan-open']) {
      act(() => void handled.push(listen.mock.lastCall[1]()));
      await settle();
      expect(get(id)).toBeOnTheScreen();
    }
    expect(handled).toEqual([true, true, false]);
  });
});

test('on return to the foreground, the signal is that of the clock', async () => {
  await openNight(3);
  await setAppState('background');
  jest.setSystemTime(at('20:30'));
  expectText('signal', 'Estimated 0.000 %');
  await setAppState('active');
  expectText('signal', 'Above your maximum', 'Estimated 0.075 %');
});

test('a change of zone re-reads every time, and an open form keeps its draft', async () => {
  const world = await openAfterBeers(['20:00', '20:00'], '20:20');
  await typeDrink('Cider', '500', '5');
  await pickTime('drink-time', '20:10');
  phone.timeZone = 'Asia/Kolkata';
  await reopenAt('20:21');
  expectText('signal', 'Wait until 03:20', 'at 02:00');
  expect(all('drink-row')[0]).toHaveTextContent(/01:30/);
  expectText('drink-time', '01:40');
  await tap('drink-save');
  expect(world.drinks[0]).toMatchObject({ name: 'Cider', consumedAt: iso('20:10') });
});

describe('the phone’s region', () => {
  test.each([
    ['US', 'lb', 'floz', 'pct', 'serving-beer-473'],
    ['GB', 'kg', 'ml', 'pct', 'serving-beer-568'],
    ['AU', 'kg', 'ml', 'pct', 'serving-beer-425'],
    ['DE', 'kg', 'ml', 'permille', 'serving-wine-200'],
    ['SE', 'kg', 'ml', 'permille', 'serving-beer-400'],
    ['JP', 'kg', 'ml', 'pct', 'serving-beer-250'],
    [null, 'kg', 'ml', 'pct', 'serving-beer-250'],
  ])(
    '%s starts with %s, %s and %s, and offers %s',
    async (regionCode, weightUnit, volumeUnit, displayUnit, serving) => {
      Object.assign(phone, { regionCode, uses24hourClock: regionCode !== 'US' });
      const world = await openProfileSetup();
      await fill({ 'profile-weight': '90' });
      await tap('profile-sex-male', 'profile-save', 'plan-open', 'plan-start');
      await tap('add-drink', 'drink-sizes', serving);
      expect(world.state.profile).toMatchObject({
        weightUnit,
        volumeUnit,
        displayUnit,
        clock24: regionCode !== 'US',
        standardDrinkGrams: 14,
      });
      expect(world.state.presets).toHaveLength(1);
    },
  );

  test('changes no stored unit, and Settings can overrule its servings', async () => {
    phone.regionCode = 'US';
    await openNight();
    await tap('add-drink', 'drink-sizes');
    expectText('serving-beer-473', 'Pint', '473 ml');
    await tap('sheet-close', 'tab-settings', 'settings-region', 'region-AU', 'settings-standard');
    expectText('standard-10', 'Your region');
    await tap('sheet-close', 'tab-tonight', 'add-drink', 'drink-sizes');
    expectText('serving-beer-425', 'Schooner');
  });
});

describe('a screen reader', () => {
  async function focused() {
    await letTimePass(500);
    const [{ props }, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    return event === 'focus' && (props.testID ?? props.children);
  }
  async function escape() {
    fireEvent(get('overlay'), 'accessibilityEscape');
    await settle();
  }

  test('is taken into a sheet and its dialog, and back out by the escape gesture', async () => {
    await openNight(1);
    await tap('plan-edit');
    expect(await focused()).toBe('Edit plan');
    await tap('plan-max-up', 'plan-save');
    expect(await focused()).toBe('Raise your maximum?');
    await escape();
    expect(await focused()).toBe('Edit plan');
    await escape();
    expect(await focused()).toBe('plan-edit');
  });

  test('finds the tabs by the role that its platform expects', async () => {
    await openApp();
    const role = Platform.select({ ios: 'button', android: 'tab' });
    expect(screen.getByRole(role, { name: /Tonight/, selected: true })).toBeOnTheScreen();
  });
});

test('the signal has its new colour before any frame of animation', async () => {
  await openNight(1);
  fireEvent.press(get('repeat-drink'));
  await finishWork();
  expect(get('signal-amber')).toHaveStyle({ backgroundColor: THEMES.light.signal.amber.fill });
});
