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

type Limited = Partial<Record<keyof typeof RANGES, number>>;

export function inRanges(values: Limited): boolean {
  return (Object.keys(RANGES) as (keyof Limited)[]).every((field) => {
    const value = values[field];
    return value === undefined || within(value, RANGES[field]);
  });
}

export function checkRanges(values: Limited): void {
  refuseUnless(inRanges(values), 'out_of_range');
}
