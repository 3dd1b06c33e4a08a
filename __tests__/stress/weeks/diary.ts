import { DAY, HOUR, MINUTE } from '../../helpers/samples';

// What the user meant, at the times that the phone showed. It shares no code with the app, and
// forgets no drink.

const minute = (ms) => Math.floor(ms / MINUTE);
export const floored = (ms) => minute(ms) * MINUTE;

export function lastEntryMs(nights) {
  return Math.max(
    ...nights.flatMap(({ startMs, drinks }) => [startMs, ...drinks.map(({ atMs }) => atMs)]),
  );
}

export function createDiary() {
  const diary = {
    body: null,
    nights: [],
    get tonight() {
      return diary.nights.find(({ active }) => active);
    },
    stampOfNow: (nowMs) => Math.max(floored(nowMs), lastEntryMs(diary.nights)),
    aheadByMs: (nowMs) => diary.stampOfNow(nowMs) - floored(nowMs),

    addNight(fields, nowMs) {
      const blank = { active: true, endMs: null, confirmedMs: nowMs, drinks: [] };
      const night = { ...blank, firstMaxBacPct: fields.maxBacPct, ...fields };
      diary.nights.push(night);
      diary.putInOrder();
      return night;
    },
    putInOrder() {
      const latestMs = diary.tonight?.startMs ?? Infinity;
      for (const night of diary.nights) night.startMs = Math.min(night.startMs, latestMs);
      diary.nights.sort((a, b) => a.startMs - b.startMs);
    },
    endIfStale(nowMs) {
      if (nowMs >= diary.tonight?.startMs + DAY) diary.tonight.active = false;
    },

    repair(nowMs) {
      const byMs = diary.aheadByMs(nowMs);
      for (const night of diary.nights) {
        const startMoves = night.startMs > nowMs;
        const isAhead = lastEntryMs([night]) > nowMs;
        if (startMoves && night.endMs > night.startMs) night.endMs -= byMs;
        if (startMoves || (isAhead && floored(night.confirmedMs) > nowMs))
          night.confirmedMs -= byMs;
        if (startMoves) night.startMs -= byMs;
        for (const drink of night.drinks.filter(({ atMs }) => atMs > nowMs)) {
          Object.assign(drink, { atMs: drink.atMs - byMs, changedMs: nowMs });
          stretch(night, drink.atMs);
        }
      }
      diary.putInOrder();
    },

    signal: (nowMs) => signalOf(diary, nowMs),
  };
  return diary;
}

export function stretch(night, atMs) {
  night.startMs = Math.min(night.startMs, atMs);
  night.endMs &&= Math.min(night.endMs, night.startMs + DAY);
}

/** Every minute from the first drink ever. Gives the estimate, and the peak with one drink more. */
function simulate({ body, nights }, now) {
  const perMinute = (grams) => grams / ((body.sex === 'male' ? 6.8 : 5.5) * body.weightKg) / 30;
  const drinks = nights.flatMap((night) => night.drinks);
  const first = Math.min(now - 5, ...drinks.map(({ atMs }) => minute(atMs)));
  const change = new Float64Array(now - first + 25 * 60).fill(-body.eliminationRatePctPerH / 60);
  for (const { atMs, grams } of drinks) {
    const begins = Math.min(minute(atMs), now) - first;
    for (let step = 0; step < 30; step++) change[begins + step] += perMinute(grams);
  }
  const bac = new Float64Array(change.length + 1);
  change.forEach((pct, index) => (bac[index + 1] = Math.max(0, bac[index] + pct)));

  function peakWithDrinkAt(begins) {
    let level = bac[begins - first];
    let peak = level;
    for (let step = 0; step < 40; step++) {
      const added = step < 30 ? perMinute(body.standardDrinkGrams) : 0;
      level = Math.max(0, level + change[begins - first + step] + added);
      peak = Math.max(peak, level);
    }
    return peak;
  }
  return { currentBacPct: bac[now - first], peakWithDrinkAt };
}

function isQuiet({ startMs, confirmedMs, drinks }, nowMs) {
  const signs = [startMs, floored(confirmedMs), ...drinks.map(({ atMs }) => atMs)];
  const past = signs.filter((ms) => ms <= nowMs);
  return past.length > 0 && nowMs - Math.max(...past) >= (drinks.length > 0 ? 5 : 12) * HOUR;
}

function signalOf(diary, nowMs) {
  const now = minute(nowMs);
  const { currentBacPct, peakWithDrinkAt } = simulate(diary, now);
  const { tonight } = diary;
  if (!tonight) return { currentBacPct };

  const start = Math.min(minute(tonight.startMs), now);
  const end = Math.min(minute(tonight.endMs ?? Infinity), start + 24 * 60);
  const changes = tonight.drinks
    .map(({ changedMs }) => minute(changedMs))
    .filter((at) => at <= now);
  const origin = changes.length > 0 ? Math.max(...changes) : start;
  const limit = tonight.maxBacPct + 1e-9;
  let fit = null;
  for (let step = now - ((now - origin) % 5); !fit && Math.max(step, now) <= end; step += 5) {
    if (peakWithDrinkAt(step) <= limit) fit = Math.max(step, now);
  }

  let state = fit === now ? 'fits' : 'wait';
  if (fit === null) state = 'none_before_end';
  if (currentBacPct > limit) state = 'above_max';
  const nextFitAt = fit && new Date(fit * MINUTE).toISOString();
  return { state, nextFitAt, currentBacPct, quiet: isQuiet(tonight, nowMs) };
}
