import { clamp } from '@/lib/math/range';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export const FONT_SIZE = 11;

/** SVG text cannot be measured before it is drawn, so this errs on the wide side. */
export function textWidth(text: string): number {
  const narrow = text.length - text.replace(/[ .:ilt]/g, '').length;
  const wide = text.length - text.replace(/[%‰AMP]/g, '').length;
  return FONT_SIZE * (0.64 * text.length - 0.3 * narrow + 0.3 * wide);
}

export function nearestOn(box: Box, { x, y }: Point): Point {
  return { x: clamp(x, box.x, box.x + box.width), y: clamp(y, box.y, box.y + box.height) };
}

export function overlaps(a: Box, b: Box, gap = 0): boolean {
  return (
    a.x < b.x + b.width + gap &&
    b.x < a.x + a.width + gap &&
    a.y < b.y + b.height + gap &&
    b.y < a.y + a.height + gap
  );
}

export function linePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

export function areaPath(points: readonly Point[], baseY: number): string {
  if (points.length < 2) return '';
  const base = [points[points.length - 1], points[0]].map(({ x }) => ({ x, y: baseY }));
  return `${linePath([...points, ...base])}Z`;
}
