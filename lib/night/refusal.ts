import { RANGES } from '@/constants/limits';
import { within } from '@/lib/math/range';
import type { Night } from '@/types/records';
import type { RefusalCode } from '@/types/results';

/** A change that the rules do not allow. Nothing has been written when it is thrown. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly inTheWay?: Night,
  ) {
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
