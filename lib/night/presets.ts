import { MAX_RECENT_DRINKS } from '@/constants/limits';
import { stampAfter } from '@/lib/time/instants';
import type { DrinkPreset, Serving } from '@/types/records';

export function sameServing(a: Serving, b: Serving): boolean {
  return (
    a.name.toLowerCase() === b.name.toLowerCase() &&
    // Looser than equality, so that a size typed again in another unit is the same drink.
    Math.abs(a.volumeMl - b.volumeMl) < 0.2 &&
    Math.abs(a.abvPct - b.abvPct) < 0.005
  );
}

export function findPreset(presets: DrinkPreset[], serving: Serving): DrinkPreset | undefined {
  return presets.find((preset) => sameServing(preset, serving));
}

/** Puts the serving first. The oldest drops off a full list. */
export function withNewest(
  presets: DrinkPreset[],
  serving: Serving,
  newId: () => string,
  nowMs: number,
): DrinkPreset[] {
  const { name, volumeMl, abvPct } = serving;
  const preset = findPreset(presets, serving) ?? { id: newId(), name, volumeMl, abvPct };
  const lastUsedAt = stampAfter(presets[0]?.lastUsedAt, nowMs);
  const others = presets.filter(({ id }) => id !== preset.id);
  return [{ ...preset, lastUsedAt }, ...others].slice(0, MAX_RECENT_DRINKS);
}
