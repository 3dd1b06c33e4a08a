import { HOUR_MS } from '@/constants/time';
import type { DrinkForm } from './drinkForm';

/** After this a draft's time would backdate some other drink. */
const DRAFT_LIFE_MS = HOUR_MS;

/** Lets a half-typed drink survive a slip of the thumb. */
export interface DraftKeeper {
  keep(nightId: string, form: DrinkForm | undefined, nowMs: number): void;
  recall(nightId: string, nowMs: number): DrinkForm | undefined;
}

export function createDraftKeeper(): DraftKeeper {
  let kept: { nightId: string; form?: DrinkForm; atMs: number } | undefined;
  return {
    keep(nightId, form, atMs) {
      kept = { nightId, form, atMs };
    },
    recall: (nightId, nowMs) =>
      kept?.nightId === nightId && Math.abs(nowMs - kept.atMs) <= DRAFT_LIFE_MS
        ? kept.form
        : undefined,
  };
}
