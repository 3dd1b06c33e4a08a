/** A UTC instant as `Date.prototype.toISOString` writes it, so text order is time order. */
export type IsoTime = string;

export type Sex = 'female' | 'male';
export type DisplayUnit = 'pct' | 'permille';
export type WeightUnit = 'kg' | 'lb' | 'st';
export type VolumeUnit = 'ml' | 'cl' | 'floz';
export type RegionId =
  'US' | 'CA' | 'GB' | 'IE' | 'AU' | 'NZ' | 'DE' | 'FR' | 'ES' | 'NL' | 'nordic' | 'other';

interface Stored {
  id: string;
  createdAt: IsoTime;
  updatedAt: IsoTime;
}

/** All that the formula knows about a person. */
export interface Body {
  weightKg: number;
  sex: Sex;
  eliminationRatePctPerH: number;
}

export interface Preferences extends Body {
  standardDrinkGrams: number;
  displayUnit: DisplayUnit;
  clock24: boolean;
  weightUnit: WeightUnit;
  volumeUnit: VolumeUnit;
  /** Whose servings are offered. Null follows the phone. */
  region: RegionId | null;
}

export interface Profile extends Stored, Preferences {
  ageConfirmedAt: IsoTime;
}

interface PlannedNight extends Stored {
  /** Unique: it also orders the nights. Every drink lies within 24 hours after it. */
  startAt: IsoTime;
  plannedEndAt: IsoTime | null;
  maxBacPct: number;
  firstMaxBacPct: number;
  /** Each maximum after the first, in the order set. */
  maxChanges: { at: IsoTime; maxBacPct: number }[];
  maxRaisedAt: IsoTime | null;
  /** When the plan was last made or changed, or the user said "Still out". */
  confirmedAt: IsoTime;
  /** With `totalGrams`, this spares History the drinks, and shows when a damaged file loses one. */
  drinkCount: number;
  totalGrams: number;
}

export interface ActiveNight extends PlannedNight {
  status: 'active';
}

/** How a night went. Derived, but stored so that History needs no simulation. */
export interface Verdict {
  peakBacPct: number;
  /** The peak came before the night's first drink. */
  peakCarriedIn: boolean;
  minutesAboveMax: number;
  /** The maximum that was passed first or, if none was, the one that held at the peak. */
  judgedMaxBacPct: number;
}

/** It keeps the body that it ended with, so a later profile edit cannot rewrite it. */
export interface EndedNight extends PlannedNight, Body, Verdict {
  status: 'ended';
  endedAt: IsoTime;
  /** Null when the user ended the night. */
  autoEndNotice: 'pending' | 'dismissed' | null;
}

export type Night = ActiveNight | EndedNight;

export interface Serving {
  name: string;
  volumeMl: number;
  abvPct: number;
}

export interface Drink extends Stored, Serving {
  nightId: string;
  /** How much of the serving was drunk, up to 1. `gramsAlcohol` is for that part. */
  share: number;
  gramsAlcohol: number;
  consumedAt: IsoTime;
}

export interface DrinkPreset extends Serving {
  id: string;
  lastUsedAt: IsoTime;
}

/** A night with its drinks, newest first. */
export interface NightLog<N extends Night = Night> {
  night: N;
  drinks: Drink[];
}
