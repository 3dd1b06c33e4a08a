/** Absorbs floating-point noise in comparisons. */
export const TOLERANCE_PCT = 1e-9;

/** The one comparison of estimates. Written so that NaN counts as too much. */
export function exceeds(bacPct: number, limitPct: number): boolean {
  return !(bacPct <= limitPct + TOLERANCE_PCT);
}
