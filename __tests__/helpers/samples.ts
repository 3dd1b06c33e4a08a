export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Friday 8 January 2027 in UTC. Hours past 24 run into the days after. */
export function at(clock) {
  const [hours, minutes, seconds = 0] = clock.split(':').map(Number);
  return Date.UTC(2027, 0, 8, hours, minutes, seconds);
}

export const iso = (clock) => new Date(at(clock)).toISOString();

export const MAN = {
  weightKg: 70,
  sex: 'male',
  eliminationRatePctPerH: 0.015,
  standardDrinkGrams: 14,
  displayUnit: 'pct',
  clock24: true,
  weightUnit: 'kg',
  volumeUnit: 'ml',
  region: null,
};

export const BEER = { name: 'Beer', volumeMl: 330, abvPct: 5 };
export const PINT = { name: 'Pint', volumeMl: 568, abvPct: 5 };
export const SHOT = { name: 'Shot', volumeMl: 40, abvPct: 40 };
export const IPA = { name: 'IPA', volumeMl: 440, abvPct: 4.6 };
export const LARGEST = { name: 'W'.repeat(60), volumeMl: 2000, abvPct: 96 };

export const OPEN_PLAN = { maxBacPct: 0.05, startMs: null, plannedEndMs: null };

/** Engine input for the 70 kg man, with a beer at each given time. */
export function beersAt(clocks, now, overrides = {}) {
  return {
    ...MAN,
    drinks: clocks.map((clock) => ({ atMs: at(clock), grams: 13.0185 })),
    maxBacPct: 0.05,
    startMs: at('20:00'),
    plannedEndMs: null,
    stepsFromMs: at(clocks.at(-1) ?? '20:00'),
    nowMs: at(now),
    ...overrides,
  };
}
