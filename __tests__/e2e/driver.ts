import { test as base, expect } from '@playwright/test';
import { at } from '../helpers/samples';
import { createWorld } from '../helpers/world';
import { putDatabase } from './browserFiles';

/** Uses the app as a person does. */
export function drive(page) {
  const app = {
    page,
    get: (id) => page.getByTestId(id).filter({ visible: true }),
    text: (text) => page.getByText(text).filter({ visible: true }),
    settle: () => expect(app.get('tap-shield')).toHaveCount(0),
    async tap(...ids) {
      for (const id of ids) {
        await app.settle();
        await app.get(id).first().click();
      }
    },
    async fill(values) {
      for (const [id, text] of Object.entries(values)) await app.get(id).fill(text);
    },
    /** As if the phone were unlocked at that time. */
    async setClock(time) {
      await page.clock.setFixedTime(typeof time === 'string' ? at(time) : time);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
    async open(time = '20:00') {
      await app.setClock(time);
      await page.goto('/');
    },
    /** Opens the app on the data and at the time that `prepare` leaves in a world. */
    async openWith(prepare = async (_world) => {}, profile = {}) {
      const world = await createWorld({ profile });
      await prepare(world);
      await putDatabase(page, world.file.bytes());
      await app.open(world.clockMs);
      await app.get('tab-tonight').waitFor();
    },
    /** An active night from 20:00, with beers logged at once. */
    openNight: (beers = 0, plan = {}, profile = {}) =>
      app.openWith(async (world) => {
        await world.plan(plan);
        await world.drink(beers);
      }, profile),
    async setUp() {
      await app.tap('gate-age', 'gate-understand', 'gate-continue');
      await app.fill({ 'profile-weight': '70' });
      await app.tap('profile-sex-male', 'profile-save');
    },
    async logTile(name) {
      await app.tap('add-drink', `tile-${name}`);
      await expect(app.get('sheet')).toHaveCount(0);
    },
    async typeDrink(name, volume, abv) {
      await app.tap('add-drink', 'drink-custom');
      await app.fill({ 'drink-name': name, 'drink-volume': volume, 'drink-abv': abv });
    },
    async wipe() {
      await app.fill({ 'wipe-word': ' Delete ' });
      await app.tap('confirm');
      await app.get('gate-age').waitFor();
    },
  };
  return app;
}

/** Every test also fails on an uncaught error, and on any request to another origin. */
export const test = base.extend({
  app: async ({ page, context, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('websocket', (socket) => faults.push(socket.url()));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) faults.push(request.url());
    });
    await run(drive(page));
    expect(faults).toEqual([]);
  },
});

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

export { expect };
