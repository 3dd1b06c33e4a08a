import { at, HOUR } from '../helpers/samples';
import { expect, test } from './driver';

// Each begins at a fresh install.

test('154 typed before lb is tapped is 154 lb', async ({ app }) => {
  await app.open();
  await app.tap('gate-age', 'gate-understand', 'gate-continue');
  await app.get('profile-weight').pressSequentially('154');
  await app.tap('unit-lb', 'profile-sex-male', 'profile-save', 'plan-open', 'plan-start');
  await app.tap('add-drink', 'tile-beer', 'repeat-drink', 'repeat-drink');
  await expect(app.get('signal')).toContainText('Wait until 23:40');
});

test('nine pints on Friday and on Saturday still count on Sunday evening', async ({ app }) => {
  await app.open('16:00');
  await app.setUp();
  for (const startMs of [at('16:00'), at('40:00')]) {
    await app.setClock(startMs);
    await app.tap('plan-open', 'plan-start', 'add-drink', 'drink-sizes', 'serving-beer-568');
    for (let pints = 1; pints < 9; pints++) {
      await expect(app.get('drink-row')).toHaveCount(pints);
      await app.setClock(startMs + pints * HOUR);
      await app.tap('repeat-drink');
    }
    await app.tap('end-night', 'confirm');
    await app.get('last-night').waitFor();
  }
  await app.setClock('67:00');
  await app.tap('plan-open', 'plan-start');
  await expect(app.get('signal')).toContainText(/Above your maximum.*Estimated 0\.082 %/s);
});

test('a drink logged and undone on a fast clock does not move time on', async ({ app }) => {
  await app.open();
  await app.setUp();
  await app.tap(
    'plan-open',
    'plan-start',
    'add-drink',
    'tile-beer',
    'repeat-drink',
    'repeat-drink',
  );
  await expect(app.get('drink-row')).toHaveCount(3);
  await app.setClock('24:30');
  await app.tap('repeat-drink', 'undo');
  await expect(app.get('drink-row')).toHaveCount(3);
  await app.setClock('20:30');
  await expect(app.get('signal')).toContainText(/Above your maximum.*Estimated 0\.075 %/s);
});

test('at 21:45, a start of 9.30 is 21:30', async ({ app }) => {
  await app.open('21:45');
  await app.setUp();
  await app.tap('plan-open', 'plan-earlier');
  const field = app.get('plan-start-time');
  await app.tap('plan-start-time');
  // The field selects its text a moment after the tap, which no finger could beat.
  await expect
    .poll(() => field.evaluate((input) => [input.selectionStart, input.selectionEnd]))
    .toEqual([0, 5]);
  await field.pressSequentially('9.30');
  await expect(app.text('Today, 15 min ago')).toBeVisible();
});

test('arriving after three beers takes nine taps', async ({ app }) => {
  await app.open();
  await app.setUp();
  await app.tap('plan-open', 'plan-start', 'add-drink', 'ago-120', 'tile-beer');
  await app.tap('add-drink', 'ago-60', 'tile-beer', 'repeat-drink');
  await expect(app.get('signal')).toContainText(/Wait until 21:40.*Estimated 0\.025 %/s);
});

test.describe('in a German browser', () => {
  test.use({ locale: 'de-DE' });

  test('the estimate is in ‰, and a Halbe is on offer', async ({ app }) => {
    await app.open();
    await app.setUp();
    await app.tap('plan-open', 'plan-start', 'add-drink', 'drink-sizes', 'serving-beer-500');
    await expect(app.get('drink-row')).toContainText('Halbe');
    await expect(app.get('current-bac')).toContainText('‰');
  });
});
