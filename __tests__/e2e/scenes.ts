import { LARGEST_TEXT } from '@/constants/theme';
import { at, HOUR, IPA, LARGEST, MINUTE, SHOT } from '../helpers/samples';
import { createWorld } from '../helpers/world';
import { putDatabase } from './browserFiles';

const WINE = { name: 'Wine', volumeMl: 150, abvPct: 12 };

async function typicalNight(world) {
  await world.plan({ maxBacPct: 0.06, plannedEndMs: at('25:00') });
  await world.drink();
  await world.setClock('20:50');
  await world.actions.addDrink(world.night, { ...IPA, atMs: null }, 'ml');
  await world.setClock('21:45');
  await world.drink(1, WINE);
  await world.setClock('22:25');
}

async function fullHistory(world) {
  for (const [daysAgo, beers] of [
    [41, 2],
    [27, 4],
    [21, 1],
    [13, 0],
    [8, 5],
    [6, 2],
  ]) {
    await world.pastNight(at('21:00') - daysAgo * 24 * HOUR, beers);
  }
  await world.pastNight('17:30', 2);
  await world.setClock('20:00');
  await typicalNight(world);
  await world.actions.editPlan({
    maxBacPct: 0.07,
    startMs: at('20:00'),
    plannedEndMs: at('25:00'),
  });
  await world.drink(1, SHOT);
  await world.setClock('24:40');
  await world.end();
  await world.setClock('36:00');
}

const withTaps =
  (prepare, ...taps) =>
  async (app, profile) => {
    await app.openWith(prepare, profile);
    await app.tap(...taps);
  };
const beers =
  (count, now = '20:00', plan = {}) =>
  async (world) => {
    await world.plan(plan);
    await world.drink(count);
    await world.setClock(now);
  };
const carriedOver = async (world) => {
  await beers(3, '21:00')(world);
  await world.end();
};
const form =
  (name, volume, abv, ...taps) =>
  async (app, profile) => {
    await app.openNight(1, {}, profile);
    await app.typeDrink(name, volume, abv);
    await app.tap(...taps);
  };
const firstRun =
  (...taps) =>
  async (app) => {
    await app.open();
    await app.tap(...taps);
  };
const brokenFile = (bytesOf) => async (app) => {
  await putDatabase(app.page, await bytesOf());
  await app.open();
  await app.get('retry').waitFor();
};

/** Every screen, sheet, dialog and signal. Screenshots and the whole-app checks share this list. */
export const SCENES = {
  gate: firstRun('gate-age'),
  'gate-declined': firstRun('gate-decline'),
  'profile-setup': firstRun('gate-age', 'gate-understand', 'gate-continue'),

  'tonight-empty': withTaps(),
  'tonight-left-over': withTaps(carriedOver),
  'tonight-auto-ended': withTaps(beers(2, '45:00')),
  plan: withTaps(undefined, 'plan-open'),
  'plan-full': withTaps(carriedOver, 'plan-open', 'plan-set-end', 'plan-earlier'),
  'plan-nothing-fits': withTaps(undefined, 'plan-open', ...Array(6).fill('plan-max-down')),
  'plan-edit': withTaps(typicalNight, 'plan-edit'),
  'plan-raise': withTaps(typicalNight, 'plan-edit', 'plan-max-up', 'plan-save'),

  'signal-no-drinks': withTaps(beers(0)),
  'signal-fits': withTaps(beers(0), 'add-drink', 'tile-beer'),
  'signal-wait': withTaps(typicalNight),
  'signal-heading-above': withTaps(beers(2), 'repeat-drink'),
  'signal-above': withTaps(beers(3, '20:40')),
  'signal-outlasts-end': withTaps(beers(2, '20:10', { plannedEndMs: at('21:00') })),
  'signal-end-passed': withTaps(beers(1, '23:00', { plannedEndMs: at('22:00') })),
  'signal-nothing-fits': (app, profile) =>
    app.openNight(0, {}, { ...profile, sex: 'female', weightKg: 44 }),
  'signal-24-hours': withTaps(async (world) => {
    await beers(2, '43:10')(world);
    await world.drink(2);
    await world.setClock('43:30');
  }),
  'signal-thirty-drinks': withTaps(async (world) => {
    await world.plan();
    for (let index = 0; index < 30; index++) {
      await world.setClock(at('20:00') + index * 17 * MINUTE);
      await world.drink();
    }
  }),
  'signal-extreme': (app, profile) =>
    app.openWith(
      async (world) => {
        await world.plan();
        await world.drink(1, LARGEST);
        await world.setClock('21:00');
      },
      { ...profile, sex: 'female', weightKg: 30 },
    ),
  'signal-carried-over': withTaps(carriedOver, 'plan-open', 'plan-start'),
  'signal-clock-behind': withTaps(beers(2, '17:00')),
  'signal-us-units': (app, profile) =>
    app.openWith(typicalNight, {
      ...profile,
      clock24: false,
      volumeUnit: 'floz',
      weightUnit: 'lb',
    }),
  explainer: withTaps(beers(2, '20:10'), 'explain'),
  'end-night': withTaps(typicalNight, 'end-night'),

  'drink-tiles': withTaps(beers(1), 'add-drink'),
  'drink-tiles-recent': withTaps(typicalNight, 'add-drink'),
  'drink-sizes': withTaps(typicalNight, 'add-drink', 'drink-sizes'),
  'drink-form': form('Cider', '568', '4,5'),
  'drink-form-errors': form('', '1,000', '120'),
  'drink-unusual': form('Punch', '1500', '40', 'drink-save'),
  'drink-edit': withTaps(typicalNight, 'drink-row'),

  'history-empty': withTaps(undefined, 'tab-history'),
  history: withTaps(fullHistory, 'tab-history'),
  night: withTaps(fullHistory, 'tab-history', 'history-row'),
  'night-editing': withTaps(fullHistory, 'tab-history', 'history-row', 'night-edit'),
  'night-add-drink': withTaps(
    fullHistory,
    'tab-history',
    'history-row',
    'night-edit',
    'night-add-drink',
  ),
  'night-no-drinks': withTaps((world) => world.pastNight('20:00', 0), 'tab-history', 'history-row'),
  'night-delete': withTaps(fullHistory, 'tab-history', 'history-row', 'night-delete'),

  settings: withTaps(undefined, 'tab-settings'),
  ...Object.fromEntries(
    ['profile', 'standard', 'elimination', 'safety', 'about', 'wipe'].map((name) => [
      `settings-${name}`,
      withTaps(undefined, 'tab-settings', `settings-${name}`),
    ]),
  ),

  'trouble-unreadable': brokenFile(() => Buffer.alloc(8192, 'not a database')),
  'trouble-newer': brokenFile(async () => {
    const { file } = await createWorld();
    file.exec('PRAGMA user_version = 99');
    return file.bytes();
  }),
};

export async function stage(app, name, profile = {}) {
  await SCENES[name](app, profile);
  // The last tap may open something only after a read or a write.
  await app.page.waitForTimeout(400);
  await app.settle();
}

export const PHONES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Calls `visit` on each phone size, in light and in dark. */
export async function inEveryLook(page, visit) {
  for (const colorScheme of ['light', 'dark']) {
    for (const size of PHONES) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(size);
      await page.waitForTimeout(300);
      await visit(`${colorScheme}-${size.width}`);
    }
  }
}

/** Doubles all text as a phone's largest setting does, within the app's own limits for it. */
export async function enlargeText(page) {
  await page.evaluate((largest) => {
    const texts = [...document.querySelectorAll('[dir=auto], input')].filter(
      (node) => !node.closest('[aria-hidden=true]'),
    );
    const sizes = texts.map((node) =>
      [getComputedStyle(node).fontSize, getComputedStyle(node).lineHeight].map(parseFloat),
    );
    texts.forEach((node, index) => {
      const [fontSize, lineHeight] = sizes[index];
      const pinned = node.closest(
        '[role=tab], [data-testid=repeat-drink], [data-testid=undo-text]',
      );
      const scale = Math.min(pinned ? 1.5 : 2, largest / fontSize);
      node.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) node.style.lineHeight = `${lineHeight * scale}px`;
    });
  }, LARGEST_TEXT);
  await page.waitForTimeout(200);
}
