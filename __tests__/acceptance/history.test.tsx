import { act, screen } from '@testing-library/react-native';
import {
  all,
  chartLabels,
  expectShown,
  expectText,
  fill,
  get,
  openApp,
  openFreshInstall,
  openNight,
  pickTime,
  reopenAt,
  settle,
  tap,
} from '../helpers/screens';

describe('first run', () => {
  test('declining says that the app cannot be used, and stays', async () => {
    await openFreshInstall();
    await tap('gate-age', 'gate-understand', 'gate-decline');
    expectShown(/cannot be used/);
    expect(get('gate-continue')).toBeDisabled();
  });

  test('no sex is preselected, and the standard drink may be left empty', async () => {
    const world = await openFreshInstall();
    await tap('gate-age', 'gate-understand', 'gate-continue');
    await fill({ 'profile-weight': '70', 'standard-grams': '' });
    expect(get('profile-save')).toBeDisabled();
    await tap('profile-sex-female', 'profile-save');
    expect(world.state.profile).toMatchObject({ sex: 'female', standardDrinkGrams: 14 });
  });
});

test('a night carries into the next, until it is deleted', async () => {
  await openNight(3);
  await reopenAt('21:00');
  await tap('end-night', 'confirm');
  expectText('last-night', 'Estimated 0.067 %');
  await tap('plan-open');
  expectShown(/0.067 % is left from an earlier night/);
  await tap('plan-start');
  expectText('signal', 'Above your maximum', 'Estimated 0.067 %', 'from an earlier night');
  await tap('tab-history', 'history-row', 'night-delete', 'confirm');
  expectShown('Your past nights appear here.');
  await tap('tab-tonight');
  expectText('signal', 'Fits now', 'Estimated 0.000 %');
});

test('three beers and End night at once is 0.075 % and exceeded', async () => {
  await openNight(3);
  await tap('end-night', 'confirm', 'tab-history');
  expectText('history-row', '0.075 %', 'Exceeded max');
  expectShown('0 of 1 night kept the maximum');
  await tap('history-row');
  expectText('night-peak', '0.075 %', '20:30');
  for (const fact of ['39.1 g · 2.8 standard drinks of 14 g', '1 h 48 min', '70 kg · Male'])
    expectShown(fact);
});

test('once every listed night is deleted, older ones take their place', async () => {
  const world = await openApp((seeded) => seeded.longHistory(50));
  await tap('tab-history');
  for (const { id } of world.state.history.nights) {
    await act(() => world.actions.deleteNight(id));
  }
  await settle();
  expect(all('history-row')[0]).toHaveTextContent(/Tue 24 Nov/);
});

test('a new weight leaves a past chart and peak as they were, even after a rename', async () => {
  await openApp((world) => world.pastNight('20:00', 2));
  const chart = () => [get('chart-past').props.d, chartLabels()];
  await tap('tab-history', 'history-row');
  const before = chart();

  await tap('tab-settings', 'settings-profile');
  await fill({ 'profile-weight': '80' });
  await tap('profile-save');
  expectText('settings-profile', '80 kg');
  await tap('tab-history', 'history-row', 'night-edit', 'drink-row');
  await fill({ 'drink-name': 'Lager' });
  await tap('drink-save');
  expect(screen.getAllByText(/Lager/)).not.toEqual([]);
  expect(chart()).toEqual(before);
  await tap('back');
  expectText('history-row', '0.047 %');
});

test('a forgotten drink can be added within the night, and undone', async () => {
  await openNight();
  await reopenAt('23:00');
  await tap('end-night', 'confirm');
  await reopenAt('34:00');
  await tap('tab-history', 'history-row', 'night-edit', 'night-add-drink', 'drink-custom');
  await fill({ 'drink-volume': '330', 'drink-abv': '5' });
  await pickTime('drink-time', '21:00');
  await tap('drink-save');
  expectText('night-peak', '0.020 %', '21:30');
  await tap('undo');
  expect(all('drink-row')).toEqual([]);
});

test('the elimination rate and the clock reach the active night at once', async () => {
  await openNight(2);
  await tap(
    'tab-settings',
    'clock-12',
    'settings-elimination',
    ...Array(5).fill('elimination-down'),
  );
  expect(get('elimination-down')).toBeDisabled();
  await tap('setting-save', 'tab-tonight');
  expectText('signal', 'Wait until 10:55 PM');
});
