// The rules of docs/estimate.md to the letter: minute by minute, and one simulation a candidate.
// It shares no code with the engine.

const minute = (ms) => Math.floor(ms / 60_000);
const dose = (grams, { sex, weightKg }) => grams / ((sex === 'male' ? 6.8 : 5.5) * weightKg);

/** Gives `{ bac, high }` for each whole minute from `fromMs` to `untilMs`, or to the last rise. */
export function literalCurve(input, fromMs, untilMs = fromMs) {
  const drinks = input.drinks.map(({ atMs, grams }) => ({
    begins: minute(atMs),
    pct: dose(grams, input),
  }));
  const first = Math.min(minute(fromMs), ...drinks.map(({ begins }) => begins));
  const last = Math.max(minute(untilMs), ...drinks.map(({ begins }) => begins + 30));
  const points = [];
  let bac = 0;
  let high = 0;
  for (let now = first; now <= last; now++) {
    let absorbed = 0;
    for (const { begins, pct } of drinks) {
      if (now === begins) high += pct;
      if (now >= begins && now < begins + 30) absorbed += pct / 30;
    }
    if (now >= minute(fromMs)) points.push({ bac, high: high > bac ? high : bac });
    bac += absorbed - input.eliminationRatePctPerH / 60;
    high -= 0.01 / 60;
    if (bac < 0) bac = 0;
    if (high < 0) high = 0;
  }
  return points;
}

export function literalPeak(input, fromMs) {
  return Math.max(...literalCurve(input, fromMs).map(({ bac }) => bac));
}

export function literalFits(input, atMs) {
  const drinks = [...input.drinks, { atMs, grams: input.standardDrinkGrams }];
  return literalPeak({ ...input, drinks }, atMs) <= input.maxBacPct + 1e-9;
}

export function literalGuidance(input) {
  const origin = minute(input.stepsFromMs);
  const now = minute(input.nowMs);
  const end = minute(input.plannedEndMs ?? input.startMs + 24 * 3_600_000);

  let fit = null;
  for (
    let step = now - ((now - origin) % 5);
    fit === null && Math.max(step, now) <= end;
    step += 5
  ) {
    if (literalFits(input, step * 60_000)) fit = Math.max(step, now);
  }

  const currentBacPct = literalCurve(input, now * 60_000)[0].bac;
  let state = fit === now ? 'fits' : 'wait';
  if (fit === null) state = 'none_before_end';
  if (currentBacPct > input.maxBacPct + 1e-9) state = 'above_max';
  const nextFitAt = fit === null ? null : new Date(fit * 60_000).toISOString();
  return { state, nextFitAt, currentBacPct };
}
