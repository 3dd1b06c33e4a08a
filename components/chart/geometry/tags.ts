import { clamp } from '@/lib/math/range';
import { nearestOn, overlaps, textWidth, type Box, type Point } from './shapes';

export type TagKind = 'max' | 'peak' | 'highSide';

export interface TagRequest {
  kind: TagKind;
  text: string;
  /** Places that the tag may point at, the best first. */
  anchors: Point[];
}

export interface Tag extends Box {
  kind: TagKind;
  text: string;
  anchor: Point;
}

export interface Obstacle extends Box {
  /** How many pixels of distance it is worth to leave this uncovered. */
  cost: number;
}

const HEIGHT = 18;
const PADDING = 10;
const GAP = 2;
const CLEARANCE = 6;
const ROW_STEP = 10;
const COST = { overlap: 1e6, laterAnchor: 6 };

function cheapestSpot(request: TagRequest, area: Box, obstacles: readonly Obstacle[]): Tag {
  const { kind, text, anchors } = request;
  const width = textWidth(text) + PADDING;
  const rightmost = area.x + area.width - width;
  const lowest = area.y + area.height - HEIGHT;
  let best: Tag = { kind, text, anchor: anchors[0], x: area.x, y: area.y, width, height: HEIGHT };
  let bestCost = Infinity;

  function consider(anchor: Point, x: number, y: number, startCost: number): void {
    const box = {
      x: clamp(x, area.x, rightmost),
      y: clamp(y, area.y, lowest),
      width,
      height: HEIGHT,
    };
    const nearest = nearestOn(box, anchor);
    let cost = startCost + Math.hypot(nearest.x - anchor.x, nearest.y - anchor.y);
    for (let index = 0; index < obstacles.length && cost < bestCost; index++) {
      if (overlaps(box, obstacles[index], GAP)) cost += obstacles[index].cost;
    }
    if (cost >= bestCost) return;
    best = { kind, text, anchor, ...box };
    bestCost = cost;
  }

  // Outward from the anchors, until no spot further away can beat the best so far.
  for (let away = CLEARANCE; away < Math.min(bestCost, area.height); away += ROW_STEP) {
    anchors.forEach((anchor, rank) => {
      const columns = [anchor.x - width / 2, anchor.x + CLEARANCE, anchor.x - CLEARANCE - width];
      const rows = [anchor.y - away - HEIGHT, anchor.y + away];
      if (away === CLEARANCE) rows.push(anchor.y - HEIGHT / 2);
      for (const x of [...columns, area.x, rightmost]) {
        for (const y of rows) consider(anchor, x, y, rank * COST.laterAnchor);
      }
    });
  }
  return best;
}

/** Puts each tag, in turn, as near its anchor as it can be without covering what matters. */
export function placeTags(
  requests: readonly TagRequest[],
  area: Box,
  obstacles: readonly Obstacle[],
): Tag[] {
  const avoided = [...obstacles];
  return requests.map((request) => {
    const tag = cheapestSpot(request, area, avoided);
    avoided.unshift({ ...tag, cost: COST.overlap });
    return tag;
  });
}
