import { iso } from '../helpers/samples';
import {
  all,
  expectNotShown,
  expectShown,
  expectText,
  fill,
  openApp,
  openNight,
  pickTime,
  reopenAt,
  tap,
  typeDrink,
} from '../helpers/screens';

test('beers two hours ago, one hour ago and now take nine taps, and wait until 21:40', async () => {
  await openApp();
  await tap('plan-open', 'plan-start', 'add-drink', 'ago-120', 'tile-beer');
  await tap('add-drink', 'ago-60', 'tile-beer', 'repeat-drink');
  expectText('signal', 'Wait until 21:40', 'Estimated 0.025 %');
  expectText('night-total', '39.1 g · 2.8 standard drinks');
});

test('a time picked before the start offers to start the night then', async () => {
  const world = await openNight();
  await typeDrink('', '330', '5');
  await pickTime('drink-time', '19:15');
  await tap('start-then', 'drink-save');
  expect([world.night.startAt, world.drinks[0].consumedAt]).toEqual([iso('19:15'), iso('19:15')]);
});

test('Resume is one tap, and gives the signal back', async () => {
  await openNight(2);
  await reopenAt('20:07');
  await tap('end-night', 'confirm', 'night-resume');
  expectText('signal', 'Wait until 21:50');
});

test('a past night that the open one covers puts its drinks where the signal counts them', async () => {
  await openApp(async (world) => {
    await world.setClock('18:00');
    await world.plan();
    await world.setClock('31:00');
  });
  await tap('tab-history', 'night-add', 'past-night-save', 'confirm', 'drink-custom');
  await fill({ 'drink-volume': '1000', 'drink-abv': '14' });
  await tap('drink-save', 'confirm');
  expectText('drink-row', 'Fri 20:00');
  expectText('signal', 'Above your maximum', 'Estimated 0.067 %');
});

test('Delete night names the night, and warns only while its alcohol counts', async () => {
  await openApp((world) => world.pastNight('20:00', 2));
  await tap('last-night-open', 'night-delete');
  expectShown('Delete the night of Fri 8 Jan?');
  expectShown(/makes the estimate too low/);
  await reopenAt('33:00');
  expectNotShown(/too low/);
});

describe('a UK pint at 20:00', () => {
  async function afterAPint() {
    await openNight();
    await tap('add-drink', 'drink-sizes', 'serving-beer-568');
  }

  test('makes the signal say 21:20 and Repeat 22:30, which the green card then says too', async () => {
    await afterAPint();
    expectText('signal', 'Wait until 21:20');
    expectText('repeat-drink', 'Not before 22:30');
    await tap('add-drink');
    expectText('tile-recent', 'Pint of beer', 'Not before 22:30');
    expectText('tile-shot', 'Not before 21:20');
    await reopenAt('21:20');
    expectText('signal', 'Fits now', 'Another Pint of beer would not fit before 22:30.');
  });

  test('counts 11.2 g if half was drunk, and Repeat then logs 22.4 g', async () => {
    await afterAPint();
    await tap('drink-row', 'share-50', 'drink-save');
    expectText('drink-row', '½ of 568 ml', '11.2 g');
    await tap('repeat-drink');
    expect(all('drink-row')[0]).toHaveTextContent(/22\.4 g/);
  });
});

test('a serving’s strength is stepped without a keyboard', async () => {
  await openNight();
  await tap(
    'add-drink',
    'drink-sizes',
    'strength-cider-down',
    'strength-cider-down',
    'serving-cider-568',
  );
  expectText('drink-row', 'Pint of cider', '4.5 %', '20.2 g');
});

test('History’s picture is in words too, a tap on it opens the night, and a month has its total', async () => {
  await openApp(async (world) => {
    await world.pastNight('-28:00', 3, { maxBacPct: 0.08 });
    await world.pastNight('20:00', 3);
  });
  await tap('tab-history');
  expectText('history-month', '78.1 g');
  expect(all('overview-night')[0]).toHaveAccessibleName('Peak 0.075 %, 6 Jan. Kept max 0.080 %.');
  await tap('overview-night');
  expectShown('Wed 6 Jan 2027');
});
