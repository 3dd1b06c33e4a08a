import type { Body } from '@/types/records';
import { checkBody, checkIntake } from './checks';
import { ABSORPTION_MINUTES, HIGH_SIDE_ELIMINATION_PCT_PER_H } from './constants';
import { dosePct, minuteOf } from './formulas';
import type { Intake } from './types';

/**
 * The rule is stepwise: each minute, bac = max(0, bac + absorbed − β / 60). The step changes only
 * when a drink begins or finishes absorbing, so the minutes between form one straight stretch,
 * and any of them can be read without visiting the others.
 */
export interface Stretch {
  fromMin: number;
  /** Exclusive. */
  toMin: number;
  bacPct: number;
  slopePctPerMin: number;
  highSidePct: number;
}

/** Stretches in order, from minus to plus infinity without a gap. */
export type Timeline = readonly Stretch[];

export const HIGH_SIDE_FALL_PCT_PER_MIN = HIGH_SIDE_ELIMINATION_PCT_PER_H / 60;

export function simulate(drinks: readonly Intake[], body: Body): Timeline {
  checkBody(body);
  const doses = drinks
    .map((drink) => {
      checkIntake(drink);
      return { minute: minuteOf(drink.atMs), pct: dosePct(drink.grams, body) };
    })
    // Ties are ordered too, so that entry order cannot change even the last bit of a sum.
    .sort((a, b) => a.minute - b.minute || a.pct - b.pct);

  const eliminationPctPerMin = body.eliminationRatePctPerH / 60;
  let stretch: Stretch = {
    fromMin: -Infinity,
    toMin: Infinity,
    bacPct: 0,
    slopePctPerMin: -eliminationPctPerMin,
    highSidePct: 0,
  };
  const timeline = [stretch];
  let begun = 0;
  let finished = 0;
  let absorbingPct = 0;

  while (finished < doses.length) {
    const beginsMin = begun < doses.length ? doses[begun].minute : Infinity;
    const finishesMin = doses[finished].minute + ABSORPTION_MINUTES;
    const minute = Math.min(beginsMin, finishesMin);

    let arrivingPct = 0;
    while (doses[begun]?.minute === minute) arrivingPct += doses[begun++].pct;
    absorbingPct += arrivingPct;
    while (doses[finished]?.minute === minute - ABSORPTION_MINUTES) {
      absorbingPct -= doses[finished++].pct;
    }

    stretch.toMin = minute;
    stretch = {
      fromMin: minute,
      toMin: Infinity,
      bacPct: bacOn(stretch, minute),
      slopePctPerMin: absorbingPct / ABSORPTION_MINUTES - eliminationPctPerMin,
      highSidePct: highSideOn(stretch, minute) + arrivingPct,
    };
    timeline.push(stretch);
  }
  return timeline;
}

export function bacOn(stretch: Stretch, minute: number): number {
  return Math.max(0, stretch.bacPct + stretch.slopePctPerMin * (minute - stretch.fromMin));
}

/** The same drinks, absorbed at once and cleared at the slowest rate. */
export function highSideOn(stretch: Stretch, minute: number): number {
  return Math.max(0, stretch.highSidePct - HIGH_SIDE_FALL_PCT_PER_MIN * (minute - stretch.fromMin));
}

export function indexAt(timeline: Timeline, minute: number): number {
  return firstWhere(0, timeline.length, (index) => minute < timeline[index].toMin);
}

export function bacAt(timeline: Timeline, minute: number): number {
  return bacOn(timeline[indexAt(timeline, minute)], minute);
}

/** The timeline from `minute` onward, its first stretch cut to begin there. */
export function onwardFrom(timeline: Timeline, minute: number): Timeline {
  const rest = timeline.slice(indexAt(timeline, minute));
  const first = rest[0];
  rest[0] = {
    fromMin: minute,
    toMin: first.toMin,
    bacPct: bacOn(first, minute),
    slopePctPerMin: first.slopePctPerMin,
    highSidePct: highSideOn(first, minute),
  };
  return rest;
}

/** Bisects [from, to) for where `holds` turns true for good. Gives `to` if it never does. */
export function firstWhere(from: number, to: number, holds: (index: number) => boolean): number {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
