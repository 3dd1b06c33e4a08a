/** A UTC instant as `Date.prototype.toISOString` writes it, so text order is time order. */
export type IsoTime = string;

export type Sex = 'female' | 'male';
export type DisplayUnit = 'pct' | 'permille';
export type WeightUnit = 'kg' | 'lb';
export type VolumeUnit = 'ml' | 'floz';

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
}

export interface Profile extends Stored, Preferences {
  ageConfirmedAt: IsoTime;
}

interface PlannedNight extends Stored {
  /** Unique: it also orders the nights. */
  startAt: IsoTime;
  plannedEndAt: IsoTime | null;
  maxBacPct: number;
  firstMaxBacPct: number;
  maxRaisedAt: IsoTime | null;
}

export interface ActiveNight extends PlannedNight {
  status: 'active';
}

/** It keeps the body that it ended with, so a later profile edit cannot rewrite it. */
export interface EndedNight extends PlannedNight, Body {
  status: 'ended';
  endedAt: IsoTime;
  peakBacPct: number;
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

export interface NightSummary {
  night: EndedNight;
  drinkCount: number;
}
