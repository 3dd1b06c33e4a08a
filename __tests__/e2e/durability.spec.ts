import { chromium } from '@playwright/test';
import { openDump } from '../helpers/firstRelease';
import { createRandom } from '../helpers/random';
import { IPA } from '../helpers/samples';
import { createSqlFile } from '../helpers/sqlFile';
import { putDatabase, readDatabase, readFiles } from './browserFiles';
import { drive, expect, test } from './driver';
import { stage } from './scenes';

/** Runs in the page. Logs drinks as fast as they are confirmed, and calls for the kill mid-write. */
async function burst({ killAtMessage, stall }) {
  const post = Worker.prototype.postMessage;
  let messages = 0;
  Worker.prototype.postMessage = function (message) {
    // Stalling holds the transaction open until the kill. Otherwise the kill races the writes.
    if (!stall || messages < killAtMessage) post.call(this, message);
    if (++messages === killAtMessage) console.log('kill');
  };
  const count = () =>
    document.querySelectorAll('[data-testid=drink-row]').length +
    Number(/Show earlier drinks \((\d+)/.exec(document.body.textContent)?.[1] ?? 0);

  for (let drinks = 0; drinks < 20; drinks++) {
    const before = count();
    document.querySelector('[data-testid=repeat-drink]').click();
    while (count() === before) await new Promise((resolve) => setTimeout(resolve));
    console.log(String(count()));
  }
}

test('killed 20 times in a burst of writes, it keeps every confirmed one and no half of one', async ({
  baseURL,
  launchOptions,
}, testInfo) => {
  test.setTimeout(600_000);
  const random = createRandom(5);
  async function launch() {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      baseURL,
    });
    return { context, app: drive(context.pages()[0]) };
  }

  let { context, app } = await launch();
  await app.openNight(1);
  let confirmed = 1;

  for (let round = 0; round < 20; round++) {
    await app.get('repeat-drink').waitFor();
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    app.page.on('console', (message) => {
      if (message.text() === 'kill')
        process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
      else confirmed = Math.max(confirmed, Number(message.text()) || 0);
    });
    const killed = app.page.evaluate(burst, {
      killAtMessage: random.between(20, 60),
      stall: round % 2 === 0,
    });
    await expect(killed).rejects.toThrow(/closed|crashed/);
    await context.close();

    ({ context, app } = await launch());
    await app.open();
    await app.get('signal').waitFor();
    const file = await createSqlFile(await readDatabase(app.page));
    const { nights, drinks } = file.rows();
    expect(file.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(drinks.length).toBeGreaterThanOrEqual(confirmed);
    // One write stores the drink and its night's count.
    expect(drinks).toHaveLength(nights[0].drinkCount);
    await app.open();
  }
  expect(confirmed).toBeGreaterThan(20);
  await context.close();
});

test('a file from the first release opens, and can be written to', async ({ app, page }) => {
  const file = await openDump(1);
  const before = file.rows();
  const tonight = before.nights.find(({ status }) => status === 'active');
  await putDatabase(page, file.bytes());
  await app.open(Date.parse(tonight.updatedAt));
  await app.tap('repeat-drink');
  await app.get('undo').waitFor();
  const { drinks } = (await createSqlFile(await readDatabase(page))).rows();
  expect(drinks).toHaveLength(before.drinks.length + 1);
  expect(drinks).toEqual(
    expect.arrayContaining(before.drinks.map((drink) => ({ ...drink, share: 1 }))),
  );
});

test('a write that SQLite refuses midway is rolled back, and the retry stores one drink', async ({
  app,
  page,
}) => {
  await app.openNight();
  await app.typeDrink('Cider', '500', '5');
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data.source?.includes('INTO presets')) {
        message.data.source = 'INSERT INTO nowhere VALUES (1)';
        Worker.prototype.postMessage = post;
      }
      post.call(this, message);
    };
  });
  await app.tap('drink-save');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await app.tap('drink-save');
  await expect(app.get('sheet')).toHaveCount(0);
  await page.reload();
  await expect(app.get('drink-row')).toHaveText([/Cider/]);
});

test('after Delete all data, no stored file holds a drink’s name', async ({ app, page }) => {
  const holders = async () =>
    (await readFiles(page)).filter(({ bytes }) => bytes.includes('Telltale')).length;
  await app.openWith(async (world) => {
    await world.plan();
    await world.drink(150, { ...IPA, name: 'Telltale' });
  });
  await app.tap('repeat-drink');
  await app.get('undo').waitFor();
  expect(await holders()).toBe(1);

  await app.open();
  await app.tap('tab-settings', 'settings-wipe');
  await app.wipe();
  expect(await holders()).toBe(0);
});

for (const [scene, title] of [
  ['trouble-unreadable', 'Your data can’t be read'],
  ['trouble-newer', 'This data needs a newer app'],
]) {
  test(`${scene}: Retry leaves the file alone, and only the typed word erases it`, async ({
    app,
    page,
  }) => {
    await stage(app, scene);
    const before = await readDatabase(page);
    await app.open();
    await app.tap('retry', 'trouble-wipe');
    await expect(app.get('confirm')).toBeDisabled();
    await app.tap('cancel');
    await expect(app.text(title)).toBeVisible();
    expect((await readDatabase(page)).equals(before)).toBe(true);

    await app.open();
    await app.tap('trouble-wipe');
    await app.wipe();
    await app.setUp();
    await expect(app.text('No night planned')).toBeVisible();
  });
}

test('a second tab is told that the app is open elsewhere, and takes over on Retry', async ({
  app,
  page,
  context,
}) => {
  await app.openNight(2);
  const second = drive(await context.newPage());
  await second.open();
  await expect(second.text('The app is open elsewhere')).toBeVisible();
  await expect(second.get('trouble-wipe')).toHaveCount(0);
  await page.close();
  await second.tap('retry');
  await expect(second.get('signal')).toContainText('Wait until 21:50');
});
