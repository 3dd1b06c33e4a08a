import { at } from '../helpers/samples';
import { expect, test } from './driver';
import { SCENES, stage } from './scenes';

test('the main job: two beers wait until 21:50, across a reload', async ({ app, page }) => {
  await app.open('20:00');
  await app.setUp();
  await app.tap('plan-open', 'plan-start');
  await app.logTile('beer');
  await app.logTile('beer');
  await expect(app.get('signal')).toContainText('Wait until 21:50');

  await app.setClock('20:53');
  await page.reload();
  await expect(app.get('signal')).toContainText('Wait until 21:50');
  await expect(app.get('countdown')).toHaveText('57 min to wait');
  await app.setClock('21:50');
  await expect(app.get('signal')).toContainText('Fits now');
});

test('1. Continue needs both boxes', async ({ app }) => {
  await app.open();
  await app.tap('gate-understand');
  await expect(app.get('gate-continue')).toBeDisabled();
  await app.tap('gate-age', 'gate-continue');
  await expect(app.get('profile-weight')).toBeVisible();
});

test('2. One beer peaks at 0.020 %, with a high side of 0.027 %', async ({ app }) => {
  await app.openNight();
  await app.logTile('beer');
  await expect(app.get('drink-row')).toContainText('13.0 g');
  await expect(app.get('chart')).toContainText('Peak 0.020 %');
  await expect(app.get('chart')).toContainText('High side 0.027 %');
  await expect(app.get('signal')).toContainText('Fits now');
});

test('3. A shot on top of 0.045 % gives a wait', async ({ app }) => {
  await app.openNight(2);
  await app.setClock('20:39');
  await expect(app.get('current-bac')).toHaveText('Estimated 0.045 %');
  await app.logTile('shot');
  await expect(app.get('signal')).toContainText('Wait until 23:34');
  await expect(app.get('countdown')).toContainText('2 h 55 min');
});

test('4. The wait outlasts an end 30 minutes away', async ({ app }) => {
  await app.openWith();
  await app.tap('plan-open', 'plan-set-end');
  await app.fill({ 'plan-end-time': '20.30' });
  await expect(app.text('Today, in 30 min')).toBeVisible();
  await app.tap('plan-start', 'add-drink', 'tile-beer', 'repeat-drink');
  await expect(app.get('signal')).toContainText('No more drinks fit before end');
});

test('5. An ABV of 120 is refused', async ({ app }) => {
  await app.openNight();
  await app.typeDrink('', '330', '120');
  await expect(app.page.getByRole('alert')).toHaveText('Must be from 0.1 to 96 %.');
  await expect(app.get('drink-save')).toBeDisabled();
});

test('6. Deleting a drink updates everything', async ({ app }) => {
  await app.openNight(3);
  await app.setClock('20:30');
  await app.tap('drink-row', 'drink-delete');
  await expect(app.get('drink-row')).toHaveCount(2);
  await expect(app.get('current-bac')).toContainText('0.047 %');
  await expect(app.get('chart')).toContainText('Peak 0.047 %');
});

test('7. An ended night moves to History', async ({ app }) => {
  await app.openNight(2);
  await app.tap('end-night', 'confirm');
  await expect(app.text('No night planned')).toBeVisible();
  await app.tap('tab-history');
  await expect(app.get('history-row')).toContainText(/0\.047 %.*Kept max/);
});

test('8. Editing a past drink changes its chart and peak', async ({ app }) => {
  await app.openWith((world) => world.pastNight('20:00', 1));
  await app.tap('tab-history', 'history-row', 'night-edit', 'drink-row');
  await app.fill({ 'drink-volume': '1000' });
  await app.tap('drink-save');
  await expect(app.get('chart')).toContainText('Peak 0.075 %');
  await app.tap('back');
  await expect(app.get('history-row')).toContainText('0.075 %');
});

test('9. The whole flow runs offline, with no request and nothing logged', async ({
  app,
  page,
  context,
}) => {
  const heard = [];
  await app.open();
  await app.get('gate-age').waitFor();
  await context.setOffline(true);
  context.on('request', (request) => heard.push(request.url()));
  page.on('console', (message) => heard.push(message.text()));

  await app.setUp();
  await app.tap('plan-open', 'plan-start', 'add-drink', 'tile-wine', 'explain', 'sheet-close');
  await app.typeDrink('IPA', '440', '4,6');
  await app.tap('drink-save', 'end-night', 'confirm', 'tab-history', 'history-row');
  await expect(app.get('drink-row')).toHaveCount(2);
  await app.tap('tab-settings', 'settings-about', 'sheet-close', 'settings-wipe');
  await app.wipe();
  expect(heard).toEqual([]);
});

for (const name of Object.keys(SCENES).filter((scene) => !/^(gate|profile|trouble)/.test(scene))) {
  test(`10. In ‰, ${name} has no BAC in %`, async ({ app, page }) => {
    await stage(app, name, { displayUnit: 'permille' });
    // Only a BAC in % has three decimals. The markup also holds what screen readers are told.
    const markup = (await page.locator('body').innerHTML()).replace(
      / (style|d|[a-z]?[xy]\d?|width)="[^"]*"/g,
      '',
    );
    expect(markup.match(/\d\.\d{3}\b.{0,20}/g)).toBeNull();
  });
}

test('10. Switching to ‰ shows ten times the value, and the maximum line stays', async ({
  app,
}) => {
  await app.openNight(2);
  await app.setClock('20:30');
  const lineY = async () =>
    (await app.get('chart').getByTestId('chart-max').getAttribute('d')).split(' ').at(-1);
  const before = await lineY();
  await app.tap('tab-settings', 'unit-permille', 'tab-tonight');
  await expect(app.get('current-bac')).toHaveText('Estimated 0.47 ‰');
  await expect(app.get('chart')).toContainText('Max 0.50 ‰');
  expect(await lineY()).toBe(before);
});

test('11. Delete all data returns to the gate', async ({ app, page }) => {
  await app.openWith((world) => world.pastNight('20:00', 2));
  await app.tap('tab-settings', 'settings-wipe');
  await app.wipe();
  await page.reload();
  await app.setUp();
  await app.tap('tab-history');
  await expect(app.text('Your past nights appear here.')).toBeVisible();
});

test('12. A night begun 25 hours ago is ended, with a notice that survives a reload', async ({
  app,
  page,
}) => {
  await app.openNight(1);
  await app.open(at('45:00'));
  await expect(app.get('notice')).toContainText('ended automatically');
  await page.reload();
  await expect(app.get('notice')).toContainText('ended automatically');
  await expect(app.text('No night planned')).toBeVisible();
});
