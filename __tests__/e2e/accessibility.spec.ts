import axe from 'axe-core';
import { expect, test } from './driver';
import { enlargeText, inEveryLook, SCENES, stage } from './scenes';

/** Runs in the page. Names each small target, each cut-off text and each pair of colliding chart labels. */
function layoutFaults() {
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const box = (node) => node.getBoundingClientRect();
  const touch = (a, b) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const labels = shown('svg text');

  return [
    ...shown('button, input, [role=tab], [role=radio], [role=checkbox]')
      .filter((node) => box(node).width < 47.5 || box(node).height < 47.5)
      .map((node) => `small: ${node.textContent}`),
    ...shown('[dir=auto], input')
      .filter((node) => box(node).left < 0 || box(node).right > innerWidth + 0.5)
      .map((node) => `off screen: ${node.textContent}`),
    ...labels
      .filter(
        (node) =>
          box(node).left < box(node.closest('svg')).left ||
          box(node).right > box(node.closest('svg')).right,
      )
      .map((node) => `clipped: ${node.textContent}`),
    ...labels
      .filter((node) => labels.some((other) => other !== node && touch(box(node), box(other))))
      .map((node) => `collides: ${node.textContent}`),
  ];
}

async function axeFaults(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ rules: { 'target-size': { enabled: true } } }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

for (const name of Object.keys(SCENES)) {
  test(`${name} is accessible in light and dark, at 320 wide and with large text`, async ({
    app,
    page,
  }) => {
    await stage(app, name);
    await page.evaluate(axe.source);
    await inEveryLook(page, async (look) => {
      expect([...(await axeFaults(page)), ...(await page.evaluate(layoutFaults))], look).toEqual(
        [],
      );
    });
    await enlargeText(page);
    expect(await page.evaluate(layoutFaults), 'large text').toEqual([]);
  });
}

test.describe('at 320 wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the gate shows the app’s name and both boxes without scrolling', async ({ app }) => {
    await app.open();
    for (const part of [
      app.text('Alcohol Intake Estimator'),
      app.get('gate-age'),
      app.get('gate-understand'),
    ]) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
  });

  test('a field that appears scrolls into view', async ({ app }) => {
    await app.openWith();
    await app.tap('plan-open', 'plan-set-end');
    await expect(app.get('plan-end-time')).toBeInViewport({ ratio: 0.99 });
    await app.tap('plan-earlier');
    await expect(app.get('plan-start-time')).toBeInViewport({ ratio: 0.99 });
  });

  test('with large text, a tile is still in view as its sheet opens', async ({ app, page }) => {
    await stage(app, 'drink-tiles');
    await enlargeText(page);
    await expect(app.get('tile-beer')).toBeInViewport({ ratio: 0.99 });
  });

  test('field report 20: with large text the longest headline wraps, and + Drink and the footer stay', async ({
    app,
    page,
  }) => {
    await stage(app, 'signal-nothing-fits');
    await enlargeText(page);
    expect((await app.get('signal-headline').boundingBox()).height).toBeGreaterThan(90);
    await expect(app.get('add-drink')).toBeInViewport({ ratio: 0.99 });
    await expect(app.text('Estimate only. Never drive.')).toBeInViewport({ ratio: 0.99 });
  });

  test('field report 19: in the room that a keyboard leaves, the field, its error and Save are in view', async ({
    app,
    page,
  }) => {
    await app.openNight();
    await app.typeDrink('', '330', '12');
    await page.setViewportSize({ width: 320, height: 350 });
    await expect(app.get('drink-abv')).toBeInViewport({ ratio: 0.95 });
    await page.keyboard.type('0');
    for (const part of [app.get('drink-abv'), page.getByRole('alert'), app.get('drink-save')]) {
      await expect(part).toBeInViewport({ ratio: 0.95 });
    }
    await app.fill({ 'drink-abv': '12' });
    await app.tap('drink-save');
    await expect(app.get('drink-row')).toHaveCount(1);
  });
});

test('the main job works by keyboard alone, and focus enters a sheet and returns', async ({
  app,
  page,
}) => {
  const focusedId = () => page.evaluate(() => document.activeElement.dataset.testid);
  async function tabTo(id) {
    await expect(app.get(id)).toBeEnabled();
    for (let presses = 0; presses < 40 && (await focusedId()) !== id; presses++)
      await page.keyboard.press('Tab');
    await expect(app.get(id)).toBeFocused();
  }
  async function press(...ids) {
    for (const id of ids) {
      await tabTo(id);
      await page.keyboard.press('Space');
    }
  }

  await app.open();
  await press('gate-age', 'gate-understand', 'gate-continue');
  await tabTo('profile-weight');
  await page.keyboard.type('70');
  await press('profile-sex-male', 'profile-save', 'plan-open', 'plan-start', 'add-drink');
  const focusInSheet = () =>
    page.evaluate(() => document.activeElement.closest('[role=dialog]') !== null);
  await expect.poll(focusInSheet).toBe(true);
  await press('drink-custom');
  await expect.poll(focusInSheet).toBe(true);
  await page.keyboard.press('Escape');
  await expect(app.get('add-drink')).toBeFocused();
  await press('add-drink', 'tile-beer', 'repeat-drink');
  await expect(app.get('signal')).toContainText('Wait until 21:50');
});

test('the chart has a summary for screen readers', async ({ app }) => {
  await app.openNight(1);
  await expect(app.get('chart')).toHaveAccessibleName(
    /peaks at 0\.020 % at 20:30, with a high side of 0\.027 %/,
  );
});

for (const [reducedMotion, moves] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion set to ${reducedMotion}, the signal ${moves ? 'pulses' : 'is still'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openNight(2);
    await expect(app.get('signal-amber')).toHaveCSS('transition-duration', '0s');
    await expect(app.get('signal-pulse')).toHaveCount(moves ? 1 : 0);
  });
}

test('on a desktop the app and its sheets keep a phone’s width', async ({ app, page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await app.openNight();
  await app.tap('add-drink');
  for (const part of [page.locator('main'), app.get('sheet')]) {
    expect(await part.boundingBox()).toMatchObject({ x: 500, width: 440 });
  }
});
