import { asActive } from '@/lib/night/ending';
import type { Drink, DrinkPreset, EndedNight, Night, Profile } from '@/types/records';
import { StorageError, type SqlValue } from './types';

export type ProfileRow = Omit<Profile, 'clock24'> & { clock24: number };
export type NightRow = Omit<EndedNight, 'status' | 'maxChanges' | 'peakCarriedIn'> & {
  status: string;
  maxChanges: string;
  peakCarriedIn: number;
};

/** Typed so that a field added to a record cannot be left out of its table. */
function columns<Stored>(fields: Record<keyof Stored, true>): string[] {
  return Object.keys(fields);
}

const STAMPED = { id: true, createdAt: true, updatedAt: true } as const;
const BODY = { weightKg: true, sex: true, eliminationRatePctPerH: true } as const;
const SERVING = { name: true, volumeMl: true, abvPct: true } as const;

export const COLUMNS = {
  profile: columns<Profile>({
    ...STAMPED,
    ...BODY,
    standardDrinkGrams: true,
    displayUnit: true,
    clock24: true,
    weightUnit: true,
    volumeUnit: true,
    region: true,
    ageConfirmedAt: true,
  }),
  nights: columns<EndedNight>({
    ...STAMPED,
    ...BODY,
    status: true,
    startAt: true,
    plannedEndAt: true,
    maxBacPct: true,
    firstMaxBacPct: true,
    maxChanges: true,
    maxRaisedAt: true,
    confirmedAt: true,
    drinkCount: true,
    totalGrams: true,
    endedAt: true,
    autoEndNotice: true,
    peakBacPct: true,
    peakCarriedIn: true,
    minutesAboveMax: true,
    judgedMaxBacPct: true,
  }),
  drinks: columns<Drink>({
    ...STAMPED,
    ...SERVING,
    nightId: true,
    share: true,
    gramsAlcohol: true,
    consumedAt: true,
  }),
  presets: columns<DrinkPreset>({ ...SERVING, id: true, lastUsedAt: true }),
};

export function toSqlValue(field: unknown): SqlValue {
  if (typeof field === 'string' || typeof field === 'number') return field;
  if (typeof field === 'boolean') return Number(field);
  return field ? JSON.stringify(field) : null;
}

export function toProfile(row: ProfileRow): Profile {
  return { ...row, clock24: row.clock24 === 1 };
}

function parseChanges(json: string): Night['maxChanges'] {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new StorageError('unreadable', error);
  }
}

export function toEndedNight(row: NightRow): EndedNight {
  const maxChanges = parseChanges(row.maxChanges);
  return { ...row, status: 'ended', maxChanges, peakCarriedIn: row.peakCarriedIn === 1 };
}

export function toNight(row: NightRow): Night {
  if (row.status === 'ended') return toEndedNight(row);
  if (row.status === 'active') return asActive(toEndedNight(row));
  throw new StorageError();
}
