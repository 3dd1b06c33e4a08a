import { within } from '@/lib/format/units';
import type { RefusalCode } from '@/types/outcome';
import { RANGES } from './limits';

/** A change that the rules do not allow. Nothing has been written when it is thrown. */
export class Refusal extends Error {
  constructor(readonly code: RefusalCode) {
    super(code);
  }
}

export function refuseUnless(allowed: unknown, code: RefusalCode): asserts allowed {
  if (!allowed) throw new Refusal(code);
}

export function checkRanges(values: Partial<Record<keyof typeof RANGES, number>>): void {
  for (const field of Object.keys(RANGES) as (keyof typeof RANGES)[]) {
    const value = values[field];
    refuseUnless(value === undefined || within(value, RANGES[field]), 'out_of_range');
  }
}
