import { LARGEST_TEXT } from '@/constants/theme';
import { at, DAY, HOUR, IPA, LARGEST, MINUTE, PINT, SHOT } from '../helpers/samples';
import { createWorld } from '../helpers/world';
import { putDatabase } from './browserFiles';

const WINE = { name: 'Wine', volumeMl: 150, abvPct: 12 };

async function typicalNight(world) {
  await world.plan({ maxBacPct: 0.06, plannedEndMs: at('25:00') });
  await world.drink();
  await world.setClock('20:50');
  await world.drink(1, { ...IPA, remember: true });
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
const morningAfter = (count, now) => async (world) => {
  await beers(count, '20:05')(world);
  await world.end();
  await world.setClock(now);
};
const nightsOfHistory = (count) => async (world) => {
  for (let back = count; back > 0; back--) {
    const plan = { maxBacPct: [0.08, 0.07, 0.05][Math.min(2, Math.floor(back / 3))] };
    await world.pastNight(at('21:00') - back * 3 * DAY, [2, 3, 1, 4, 2][back % 5], plan);
  }
  await world.setClock('20:00');
};
const onePint = (now) => async (world) => {
  await world.plan();
  await world.drink(1, { ...PINT, name: 'Pint of beer', remember: true });
  await world.setClock(now);
};
const eightRecents = async (world) => {
  await world.plan({ maxBacPct: 0.15 });
  for (const name of ['Radler', 'Stout', 'W'.repeat(60), 'Cider', 'Mild', 'Porter', 'Sour', 'IPA'])
    await world.drink(1, { name, volumeMl: 200, remember: true });
  await world.setClock('21:00');
};
const sizesIn = (region, local) => (app, profile) =>
  withTaps(beers(1), 'add-drink', 'drink-sizes')(app, { ...local, region, ...profile });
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
  'profile-stones': async (app) => {
    await SCENES['profile-setup'](app);
    await app.tap('unit-st');
    await app.fill({ 'profile-weight': '9', 'profile-weight-pounds': '7' });
  },
  'profile-unit-check': async (app) => {
    await SCENES['profile-setup'](app);
    await app.fill({ 'profile-weight': '180' });
    await app.tap('profile-sex-male', 'profile-save');
  },

  'tonight-empty': withTaps(),
  'tonight-left-over': withTaps(carriedOver),
  'morning-rising': withTaps(morningAfter(9, '20:10')),
  'morning-zero': withTaps(morningAfter(2, '33:00')),
  'morning-forgotten': withTaps(morningAfter(2, '33:00'), 'last-night-add'),
  'morning-undo': withTaps(morningAfter(2, '33:00'), 'last-night-add', 'tile-beer'),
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
  'signal-clock-lost': withTaps(async (world) => {
    await nightsOfHistory(3)(world);
    await beers(2, at('20:00') - 400 * DAY)(world);
  }),
  'signal-own-drink': withTaps(onePint('21:30')),
  'signal-quiet': withTaps(beers(8, '33:00')),
  'signal-quiet-red': withTaps(beers(8, '27:00')),
  'signal-long-name': withTaps(async (world) => {
    await world.plan();
    await world.drink(1, { name: 'Old Peculiar Extra Special Winter Warmer from the corner pub' });
  }, 'repeat-drink'),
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
  'drink-tiles-earlier': withTaps(beers(0), 'add-drink', 'ago-120'),
  'drink-tiles-removed': withTaps(eightRecents, 'add-drink', 'recent-remove'),
  'drink-which-night': withTaps(beers(2, '33:00'), 'add-drink'),
  'drink-sizes-uk': sizesIn('GB', { standardDrinkGrams: 8 }),
  'drink-sizes-us': sizesIn('US', { volumeUnit: 'floz', clock24: false }),
  'drink-sizes-australia': sizesIn('AU', { standardDrinkGrams: 10 }),
  'drink-sizes-germany': sizesIn('DE', { volumeUnit: 'cl', displayUnit: 'permille' }),
  'drink-before-start': async (app, profile) => {
    await form('Cider', '500', '5')(app, profile);
    await app.fill({ 'drink-time': '19:15' });
  },
  'drink-small': form('Wine', '15', '12', 'drink-save'),
  'drink-form': form('Cider', '568', '4,5'),
  'drink-form-errors': form('', '1,000', '120'),
  'drink-unusual': form('Punch', '1500', '40', 'drink-save'),
  'drink-edit': withTaps(typicalNight, 'drink-row'),

  'history-empty': withTaps(undefined, 'tab-history'),
  history: withTaps(fullHistory, 'tab-history'),
  'history-1': withTaps(nightsOfHistory(1), 'tab-history'),
  'history-12': withTaps(nightsOfHistory(12), 'tab-history'),
  'history-400': withTaps(nightsOfHistory(400), 'tab-history'),
  'history-add': withTaps(undefined, 'tab-history', 'night-add'),
  'history-in-the-way': withTaps(beers(0, '33:00'), 'tab-history', 'night-add', 'past-night-save'),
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
  'night-profile': withTaps(
    async (world) => {
      await world.pastNight('20:00', 2);
      await world.actions.updateProfile({ weightKg: 62 });
    },
    ...['tab-history', 'history-row', 'night-profile'],
  ),
  'night-delete-counts': withTaps(carriedOver, 'last-night-open', 'night-delete'),
  'night-delete': withTaps(fullHistory, 'tab-history', 'history-row', 'night-delete'),

  settings: withTaps(undefined, 'tab-settings'),
  ...Object.fromEntries(
    ['profile', 'standard', 'elimination', 'region', 'safety', 'about', 'wipe'].map((name) => [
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
      const caps = {
        '[data-testid=overview-night]': 1,
        '[data-testid=repeat-drink], [data-testid=undo-text]': 1.3,
        '[role=tab], [data-testid=footer], [data-testid=wait-line]': 1.5,
        body: 2,
      };
      const cap = Object.entries(caps).find(([selector]) => node.closest(selector))[1];
      const scale = Math.min(cap, largest / fontSize);
      node.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) node.style.lineHeight = `${lineHeight * scale}px`;
    });
  }, LARGEST_TEXT);
  await page.waitForTimeout(200);
}
