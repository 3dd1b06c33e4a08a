import { all, expectText, openApp, openNight, reopenAt, tap } from '../helpers/screens';

async function endWithMaximum(direction, steps, ...confirm) {
  await tap('plan-edit', ...Array(steps).fill(`plan-max-${direction}`), 'plan-save', ...confirm);
  await tap('end-night', 'confirm', 'tab-history');
}

test('a raise after passing the maximum does not make it kept', async () => {
  await openNight(3);
  await reopenAt('22:00');
  await endWithMaximum('up', 6, 'confirm');
  expectText('history-row', 'Exceeded max 0.050 %');
  await tap('history-row');
  expectText('night-facts', 'Changed at 22:000.080 %', 'above maximum1 h 48 min');
});

test('a maximum lowered on the way home does not make it exceeded', async () => {
  await openNight(3, { maxBacPct: 0.08 });
  await reopenAt('23:30');
  await endWithMaximum('down', 8);
  expectText('history-row', 'Kept max 0.080 %');
});

test('a night that only carries alcohol in is kept, and two of one date show their times', async () => {
  await openApp(async (world) => {
    await world.pastNight('20:00', 3);
    await world.pastNight('21:00', 0);
  });
  await tap('tab-history');
  expect(all('history-row')[0]).toHaveTextContent(
    /Fri 8 Jan, 21:00Carried in 0.067 %Kept max.*No drinks/s,
  );
  expect(all('history-row')[1]).toHaveTextContent(/Fri 8 Jan, 20:00/);
});

test('a past night’s count names the size that it is in', async () => {
  await openApp((world) => world.pastNight('20:00', 3));
  await tap('tab-settings', 'settings-standard', 'standard-8', 'setting-save');
  await tap('tab-history', 'history-row');
  expectText('night-facts', '39.1 g · 4.9 units of 8 g');
});
