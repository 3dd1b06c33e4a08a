import type { Range } from '@/types/range';

export function within(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
