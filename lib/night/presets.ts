import type { DrinkPreset, Serving } from '@/types/records';
import { MOST_PRESETS } from './limits';

export function findPreset(
  presets: readonly DrinkPreset[],
  serving: Serving,
): DrinkPreset | undefined {
  return presets.find(
    (preset) =>
      preset.name.toLowerCase() === serving.name.toLowerCase() &&
      // Looser than equality, so that a size typed again in another unit is the same drink.
      Math.abs(preset.volumeMl - serving.volumeMl) < 0.2 &&
      Math.abs(preset.abvPct - serving.abvPct) < 0.005,
  );
}

/** Newest first. The oldest drops off a full list. */
export function withNewest(presets: readonly DrinkPreset[], newest: DrinkPreset): DrinkPreset[] {
  return [newest, ...presets.filter(({ id }) => id !== newest.id)].slice(0, MOST_PRESETS);
}
