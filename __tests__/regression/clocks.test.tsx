import { phone } from '../helpers/phoneSettings';
import { at, DAY, HOUR, iso, PINT } from '../helpers/samples';
import {
  all,
  expectShown,
  expectText,
  openAfterBeers,
  openApp,
  openNight,
  reopenAt,
  tap,
} from '../helpers/screens';

test('nine pints on Friday and on Saturday are still 0.082 % on Sunday evening', async () => {
  await openApp(async (world) => {
    for (const startMs of [at('16:00'), at('40:00')]) {
      await world.setClock(startMs);
      await world.plan();
      await world.drinkAt(
        Array.from({ length: 9 }, (_, hour) => startMs + hour * HOUR),
        PINT,
      );
      await world.end();
    }
    await world.setClock('67:00');
  });
  await tap('plan-open', 'plan-start');
  expectText('signal', 'Above your maximum', 'Estimated 0.082 %');
});

test('a drink logged and undone on a fast clock leaves no trace', async () => {
  await openNight(3);
  await reopenAt('24:30');
  await tap('repeat-drink', 'undo');
  await reopenAt('20:30');
  expectText('signal', 'Above your maximum', 'Estimated 0.075 %', 'before 23:40');
  expect(all('notice')).toEqual([]);
});

test.each([
  ['four hours', 4 * HOUR],
  ['a year', 365 * DAY],
])('a drink logged %s fast counts as now, and the repair lets time run', async (_, fastMs) => {
  await openNight(3);
  await reopenAt(at('20:30') + fastMs);
  if (all('plan-open').length > 0) await tap('plan-open', 'plan-start');
  await tap('add-drink', 'tile-beer');
  await reopenAt('20:30');
  expectText('signal', 'Estimated 0.075 %', 'heading to 0.094 %');
  await tap('clock-repair');
  await reopenAt('21:00');
  expectText('signal', 'Estimated 0.094 %', 'Falling');
  expect(all('clock-repair')).toEqual([]);
});

test('five minutes after three shots, 0.012 % is left and it is heading to 0.072 %', async () => {
  await openNight();
  await tap('add-drink', 'tile-shot', 'repeat-drink', 'repeat-drink');
  await reopenAt('20:05');
  await tap('end-night', 'confirm');
  expectText('last-night', 'Estimated 0.012 %', 'heading to 0.072 %');
  await tap('plan-open');
  expectText('sheet', '0.012 % is left', 'heading to 0.072 %');
});

test('Undo gives back the earlier advice', async () => {
  await openNight(2, { plannedEndMs: at('21:50') });
  await reopenAt('20:01');
  await tap('add-drink', 'tile-shot', 'undo');
  expectText('signal', 'Wait until 21:50');
});

test('saving a plan or a drink untouched changes nothing', async () => {
  const world = await openNight(2);
  const before = world.file.rows();
  await reopenAt('20:03');
  await tap('plan-edit', 'plan-save', 'drink-row', 'drink-save');
  expectText('signal', 'Wait until 21:50');
  expect([all('sheet'), all('undo'), world.file.rows()]).toEqual([[], [], before]);
});

test('if the automatic end cannot be saved, a drink fails too, and then takes its true time', async () => {
  const world = await openNight(1);
  await tap('add-drink');
  world.file.failWhen = (sql) => sql === 'COMMIT';
  await reopenAt('46:00');
  await tap('night-same', 'tile-wine');
  expectShown("Couldn't save, try again");
  world.file.failWhen = null;
  await tap('tile-wine');
  expect(world.drinks).toMatchObject([{ name: 'Wine', consumedAt: iso('46:00') }]);
});

test.each([
  ['2027-10-30T22:40Z', 'first'],
  ['2027-10-30T23:40Z', 'second'],
])('two beers at %s wait until the %s 02:30', async (time, which) => {
  phone.timeZone = 'Europe/Berlin';
  await openAfterBeers([Date.parse(time), Date.parse(time)], Date.parse(time));
  expectText('signal', `Wait until 02:30 (${which})`);
});
