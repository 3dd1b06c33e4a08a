import type { BacPoint } from '@/lib/estimate';

/** Drops the points along straight runs: a day of minutes becomes a few dozen corners. */
export function cornersOf(curve: readonly BacPoint[]): BacPoint[] {
  return curve.filter((point, index) => {
    if (index === 0 || index === curve.length - 1) return true;
    return Math.abs(curve[index - 1].bacPct + curve[index + 1].bacPct - 2 * point.bacPct) > 1e-10;
  });
}

/** Null outside the line: what is not drawn is unknown, not zero. */
export function pointAt(line: readonly BacPoint[], tMs: number): BacPoint | null {
  const index = line.findIndex((point) => point.tMs >= tMs);
  if (index < 0) return null;
  const after = line[index];
  if (index === 0 || after.tMs === tMs) return after.tMs === tMs ? after : null;
  const before = line[index - 1];
  const share = (tMs - before.tMs) / (after.tMs - before.tMs);
  return { tMs, bacPct: before.bacPct + share * (after.bacPct - before.bacPct) };
}

export function between(line: readonly BacPoint[], fromMs: number, toMs: number): BacPoint[] {
  const inside = line.filter(({ tMs }) => tMs > fromMs && tMs < toMs);
  return [pointAt(line, fromMs), ...inside, pointAt(line, toMs)].filter((point) => point !== null);
}
