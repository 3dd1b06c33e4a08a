import { centreOf, expect, test } from './driver';
import { stage } from './scenes';

const SIGNALS = {
  'signal-no-drinks': ['green', 'Fits now', '14 g', 'Estimated 0.000 %'],
  'signal-wait': ['amber', 'Wait until 23:35', '1 h 10 min', 'Falling'],
  'signal-heading-above': [
    'amber',
    'Wait until 23:40',
    'heading to 0.075 % at 20:30',
    'above the maximum',
  ],
  'signal-above': ['red', 'Above your maximum', 'before 23:40'],
  'signal-outlasts-end': ['red', 'No more drinks fit before end', 'outlast your end at 21:00'],
  'signal-end-passed': ['red', 'No more drinks fit before end', '22:00 has passed'],
  'signal-24-hours': ['red', 'No more drinks fit tonight'],
  'signal-nothing-fits': ['red', 'No standard drink fits this maximum'],
  'signal-thirty-drinks': ['red', 'Above your maximum', 'emergency number'],
  'signal-extreme': ['red', '9.166 %', 'emergency number'],
  'signal-carried-over': ['red', 'Above your maximum', '0.067 % from an earlier night'],
  'signal-clock-behind': ['amber', 'Wait until 18:50'],
  'signal-own-drink': ['green', 'Fits now', 'would not fit before 22:30'],
  'signal-quiet': ['neutral', 'Night still open', 'Still out', 'End night'],
  'signal-quiet-red': ['red', 'Above your maximum', 'Still out', 'End night'],
};

for (const [name, [color, ...words]] of Object.entries(SIGNALS)) {
  test(`${name} reads right, and all that matters is in view`, async ({ app }) => {
    await stage(app, name);
    await expect(app.get(`signal-${color}`)).toBeVisible();
    for (const text of words) await expect(app.get('signal')).toContainText(text);
    for (const id of ['signal', 'chart', 'add-drink'])
      await expect(app.get(id)).toBeInViewport({ ratio: 0.99 });
    await expect(app.text('Estimate only. Never drive.')).toBeInViewport({ ratio: 0.99 });
  });
}

test('at 390 × 760, with Undo up, amber and its rising line leave room for the chart and a drink', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 760 });
  await stage(app, 'signal-heading-above');
  for (const id of ['signal', 'chart', 'drink-row', 'undo', 'end-night']) {
    await expect(app.get(id).first()).toBeInViewport({ ratio: 0.99 });
  }
  expect((await app.get('dock').boundingBox()).height).toBeLessThan(760 / 6);
});

test('at 320 wide, Repeat shows an ordinary name whole, and a long one leaves Undo its verb', async ({
  app,
  page,
}) => {
  const isCut = (node) =>
    node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight + 1;
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openWith(async (world) => {
    await world.plan();
    await world.drink(1, { name: 'Large wine', volumeMl: 250, abvPct: 13 });
  });
  expect(await app.text('Repeat Large wine').evaluate(isCut)).toBe(false);

  await stage(app, 'signal-long-name');
  const name = app.get('undo-text').getByText('Old Peculiar');
  const verb = app.get('undo-text').getByText('logged at 20:00');
  expect(await name.evaluate(isCut)).toBe(true);
  expect((await name.boundingBox()).width).toBeGreaterThan(60);
  expect(await verb.evaluate(isCut)).toBe(false);
  await expect(verb).toBeInViewport({ ratio: 0.99 });
});

test('a new signal is brought into view, however far the list was scrolled', async ({ app }) => {
  await app.openNight(8);
  await app.get('drink-row').last().scrollIntoViewIfNeeded();
  await expect(app.get('signal-headline')).not.toBeInViewport();
  await app.tap('repeat-drink');
  await expect(app.get('signal')).toBeInViewport({ ratio: 0.99 });
});

test('a sheet closes by a drag, by its button, by Escape and by a tap outside', async ({
  app,
  page,
}) => {
  await app.openNight();
  const drag = async () => {
    const [x, y] = await centreOf(app.get('sheet-handle'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 180, { steps: 10 });
    await page.mouse.up();
  };
  for (const close of [
    drag,
    () => app.tap('sheet-close'),
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(195, 40),
  ]) {
    await app.tap('add-drink');
    await app.settle();
    await close();
    await expect(app.get('sheet')).toHaveCount(0);
  }
});

test('a typed time reaches back across midnight, and an ambiguous one is named', async ({
  app,
}) => {
  await app.openNight(0, {}, { clock24: false });
  await app.setClock('24:20');
  await app.typeDrink('<b>Mead</b>', '200 ml', '11');
  await app.fill({ 'drink-time': '11:50' });
  await expect(app.text('Add am or pm.')).toBeVisible();
  await expect(app.get('drink-save')).toBeDisabled();
  await app.fill({ 'drink-time': '11:50pm' });
  await app.tap('drink-save');
  await expect(app.get('drink-row')).toContainText('<b>Mead</b>Fri 11:50 PM');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a sideways drag reads the chart, and an upward one scrolls', async ({
    app,
    page,
    context,
  }) => {
    await app.openNight(6);
    const session = await context.newCDPSession(page);
    const [x, y] = await centreOf(app.get('chart'));
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    async function swipe(dx, dy) {
      await touch('touchStart', { x, y });
      for (let step = 1; step <= 10; step++)
        await touch('touchMove', { x: x + (dx * step) / 10, y: y + (dy * step) / 10 });
    }

    await swipe(-160, 0);
    await expect(app.get('chart-reading')).toHaveText('0.000 % at 20:00');
    await touch('touchMove', { x, y });
    await expect(app.get('chart-reading')).toHaveText(/0\.0[89]\d % at 00:\d\d/);
    const reading = await app.get('chart-reading').boundingBox();
    for (const label of await app.get('chart').locator('svg text').all()) {
      expect((await label.boundingBox()).y).toBeGreaterThan(reading.y + reading.height);
    }
    await touch('touchEnd');
    await expect(app.get('chart-reading')).toHaveCount(0);

    await swipe(0, -150);
    await touch('touchEnd');
    await expect.poll(async () => (await centreOf(app.get('chart')))[1]).toBeLessThan(y - 100);
  });
});

test('History draws only the rows in view, and reaches the oldest night', async ({ app, page }) => {
  await app.openWith((world) => world.longHistory(200));
  await app.tap('tab-history');
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.text('June 2026')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(app.text('9 of 9 nights kept the maximum')).toBeVisible();
  expect(await app.get('history-row').count()).toBeLessThan(100);
});
