import { screen } from '@testing-library/react-native';
import { at } from '../helpers/samples';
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
  tap,
  typeDrink,
} from '../helpers/screens';

test('1. Continue needs both boxes, and leads to the profile', async () => {
  await openFreshInstall();
  await tap('gate-age');
  expect(get('gate-continue')).toBeDisabled();
  await tap('gate-understand', 'gate-continue');
  expect(get('profile-weight')).toBeOnTheScreen();
});

test('2. One beer is 13.0 g, peaks at 0.020 % with a high side of 0.027 %, and another fits', async () => {
  await openFreshInstall();
  await tap('gate-age', 'gate-understand', 'gate-continue', 'profile-sex-male');
  await fill({ 'profile-weight': '70' });
  await tap('profile-save', 'plan-open', 'plan-start', 'add-drink');
  expectText('tile-beer', '13.0 g');
  await tap('tile-beer');
  expect(chartLabels()).toEqual(expect.arrayContaining(['Peak 0.020 %', 'High side 0.027 %']));
  expectText('signal', 'Fits now', '14 g');
  expect(get('current-bac')).toHaveTextContent('Estimated 0.000 %');
});

test('3. A shot on top of 0.045 % gives a wait, with a countdown', async () => {
  await openNight(2);
  await reopenAt('20:39');
  expectText('current-bac', '0.045 %');
  await tap('add-drink', 'tile-shot');
  expectText('signal', 'Wait until 23:34', '2 h 55 min');
  await reopenAt('21:09');
  expectText('signal', 'Above your maximum', '23:34', '2 h 25 min');
});

test('4. A wait that outlasts the end gives "No more drinks fit before end"', async () => {
  await openApp();
  await tap('plan-open', 'plan-set-end');
  await pickTime('plan-end-time', '20:30');
  await tap('plan-start', 'add-drink', 'tile-beer', 'repeat-drink');
  expectText('signal', 'No more drinks fit before end');
});

test('5. An ABV of 120 shows an error and disables Save', async () => {
  await openNight();
  await typeDrink('', '330', '12');
  expect(get('drink-save')).toBeEnabled();
  await fill({ 'drink-abv': '120' });
  expectShown('Must be from 0.1 to 96 %.');
  expect(get('drink-save')).toBeDisabled();
});

test('6. Deleting a drink updates the list, the estimate and the chart', async () => {
  await openNight(3);
  await reopenAt('20:30');
  expectText('current-bac', '0.075 %');
  await tap('drink-row', 'drink-delete');
  expect(all('drink-row')).toHaveLength(2);
  expectText('current-bac', '0.047 %');
  expect(chartLabels()).toContain('Peak 0.047 %');
});

test('7. End night empties Tonight, and History lists the night', async () => {
  await openNight(2);
  await tap('end-night', 'confirm');
  expectShown('No night planned');
  await tap('tab-history');
  expectText('history-row', 'Fri 8 Jan', '2 drinks', '0.047 %', 'Kept max');
});

test('8. Editing a past drink changes the chart and the listed peak', async () => {
  await openApp((world) => world.pastNight('20:00', 1));
  await tap('tab-history', 'history-row', 'night-edit', 'drink-row');
  await fill({ 'drink-volume': '1000' });
  await tap('drink-save');
  expect(chartLabels()).toContain('Peak 0.075 %');
  await tap('back');
  expectText('history-row', '0.075 %', 'Exceeded max');
});

// Check 9 watches the network, which only the browser tests can do.

test('10. In ‰ no screen or sheet shows a BAC in %', async () => {
  await openApp(async (world) => {
    await world.pastNight('19:00', 3);
    await world.setClock('20:00');
    await world.plan({ plannedEndMs: at('26:00') });
    await world.drink();
  });
  const maxLineY = () => get('chart-max').props.d.split(' ').at(-1);
  const before = maxLineY();
  await tap('tab-settings', 'unit-permille', 'tab-tonight');
  expectText('signal', 'Estimated 0.67 ‰', 'Maximum 0.50 ‰');
  expect(chartLabels()).toContain('Max 0.50 ‰');
  expect(maxLineY()).toBe(before);

  const tour = `explain sheet-close plan-edit plan-max-up plan-save cancel sheet-close add-drink drink-sizes
    sheet-close drink-row sheet-close end-night confirm plan-open sheet-close tab-history history-row
    night-edit night-add-drink sheet-close tab-settings settings-elimination sheet-close settings-profile
    sheet-close settings-standard sheet-close settings-safety sheet-close settings-about`;
  for (const id of tour.split(/\s+/)) {
    await tap(id);
    const labels = screen
      .queryAllByLabelText(/./)
      .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
    expect(screen.queryAllByText(/\d\.\d{3}/)).toEqual([]);
    expect([...labels, ...(all('chart').length ? chartLabels() : [])].join()).not.toMatch(
      /\d\.\d{3}/,
    );
  }
});

test('11. Delete all data returns to the gate, with an empty History', async () => {
  const world = await openApp((seeded) => seeded.pastNight('20:00', 2));
  await tap('tab-settings', 'settings-wipe');
  await fill({ 'wipe-word': 'delet' });
  expect(get('confirm')).toBeDisabled();
  await fill({ 'wipe-word': ' DeLete ' });
  await tap('confirm');
  expect(get('gate-age')).not.toBeChecked();
  expect(Object.values(world.file.rows()).flat()).toEqual([]);

  await tap('gate-age', 'gate-understand', 'gate-continue', 'profile-sex-female');
  await fill({ 'profile-weight': '60' });
  await tap('profile-save', 'tab-history');
  expectShown('Your past nights appear here.');
});

test('12. A night begun 25 hours ago is ended on opening, with a notice', async () => {
  await openApp(async (world) => {
    await world.plan();
    world.clockMs = at('45:00');
  });
  expectShown('No night planned');
  expectText('notice', 'ended automatically');
  await tap('notice-dismiss');
  expect(all('notice')).toEqual([]);
});
