import type { IconName } from '@/components/ui/Icon';
import { SERVING_NAMES } from '@/constants/wording/servings';
import type { Serving } from '@/types/records';

/** Mostly by strength, so that a typed drink gets a fitting icon too. */
export function servingIcon({ name, abvPct }: Serving): IconName {
  if (name === SERVING_NAMES.cocktail) return 'local-bar';
  if (abvPct < 10) return 'sports-bar';
  return abvPct < 22 ? 'wine-bar' : 'local-drink';
}
