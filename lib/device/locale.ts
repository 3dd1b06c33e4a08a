import { getCalendars, getLocales } from 'expo-localization';
import { DEFAULTS } from '@/constants/limits';
import { REGIONS } from '@/constants/regions';
import type { Preferences, RegionId } from '@/types/records';

export function phoneZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function phoneRegion(): RegionId {
  const code = getLocales()[0].regionCode ?? '';
  const ids = Object.keys(REGIONS) as RegionId[];
  return ids.find((id) => id === code || REGIONS[id].codes?.includes(code)) ?? 'other';
}

/** What a new profile starts with. A browser does not report its clock, and gets 24 hours. */
export function firstPreferences(): Omit<Preferences, 'weightKg' | 'sex'> {
  return {
    ...DEFAULTS,
    weightUnit: 'kg',
    volumeUnit: 'ml',
    displayUnit: 'pct',
    ...REGIONS[phoneRegion()].units,
    clock24: getCalendars()[0].uses24hourClock ?? true,
    region: null,
  };
}
