import { at, IPA } from '../helpers/samples';
import { centreOf, expect, test } from './driver';
import { stage } from './scenes';

test.describe('these taps are all that it takes, and one undoes them', () => {
  test.beforeEach(({ app }) =>
    app.openWith(async (world) => {
      await world.plan();
      await world.drink(1, { ...IPA, remember: true });
      await world.setClock('22:00');
    }),
  );

  const WAYS = {
    'repeat-drink': /IPA22:00/,
    'add-drink tile-beer': /Beer22:00/,
    'add-drink tile-cocktail': /Cocktail22:00/,
    'add-drink tile-recent': /IPA22:00/,
    'add-drink drink-sizes serving-beer-568': /Pint of beer22:00568 ml/,
    'add-drink drink-sizes serving-spirits-25': /25 ml/,
    'add-drink drink-sizes tile-beer-12oz': /355 ml/,
    'add-drink ago-15 tile-wine': /Wine21:45/,
    'add-drink ago-90 tile-shot': /Shot20:30/,
  };

  for (const [ids, row] of Object.entries(WAYS)) {
    test(ids, async ({ app }) => {
      await app.tap(...ids.split(' '));
      await expect(app.get('sheet')).toHaveCount(0);
      await expect(app.get('drink-row')).toHaveText([row, /IPA20:00/]);
      await app.tap('undo');
      await expect(app.get('drink-row')).toHaveText([/IPA20:00/]);
    });
  }

  test('an edit and a delete', async ({ app }) => {
    await app.tap('drink-row');
    await app.fill({ 'drink-volume': '200' });
    await app.tap('drink-save');
    await expect(app.get('drink-row')).toContainText('200 ml');
    await app.tap('undo', 'drink-row', 'drink-delete');
    await expect(app.get('drink-row')).toHaveCount(0);
    await app.tap('undo');
    await expect(app.get('drink-row')).toContainText('440 ml');
  });
});

test('a forgotten drink takes two taps from the morning’s card', async ({ app }) => {
  await stage(app, 'morning-zero');
  await app.tap('last-night-add', 'tile-beer');
  await expect(app.get('last-night')).toContainText(/Peak 0\.075 %.*3 drinks/s);
});

async function doubleTap(app, id) {
  const { page } = app;
  await app.settle();
  const spot = await centreOf(app.get(id).first());
  // Timers stand still, so that a slow machine cannot stretch the two taps apart.
  await page.clock.pauseAt(at('20:00:30'));
  await page.mouse.click(...spot);
  await page.waitForTimeout(300);
  await page.mouse.click(...spot);
  await page.clock.resume();
  await app.settle();
}

for (const [id, ...before] of [['repeat-drink'], ['tile-cocktail', 'add-drink'], ['add-drink']]) {
  test(`a double tap on ${id} acts once, and its second half hits nothing`, async ({ app }) => {
    await app.openNight(1);
    await app.tap(...before);
    await doubleTap(app, id);
    await expect(app.get('drink-row')).toHaveCount(id === 'add-drink' ? 1 : 2);
    await expect(app.get('tile-beer')).toHaveCount(id === 'add-drink' ? 1 : 0);
    await expect(app.get('drink-name')).toHaveCount(0);
  });
}

test('a double tap on a recent drink’s bin removes one, and logs nothing', async ({ app }) => {
  await app.openWith(async (world) => {
    await world.plan();
    for (const name of ['Stout', 'Mild']) await world.drink(1, { name, remember: true });
  });
  await app.tap('add-drink');
  await app.settle();
  const places = () =>
    Promise.all([app.get('tile-recent').last(), app.get('tile-cocktail')].map(centreOf));
  const before = await places();
  await doubleTap(app, 'recent-remove');
  await expect(app.get('tile-recent')).toHaveText([/Stout/]);
  expect(await places()).toEqual(before);
  await app.tap('undo');
  await expect(app.get('tile-recent')).toHaveText([/Mild/, /Stout/]);
  await expect(app.get('drink-row')).toHaveCount(2);
});
