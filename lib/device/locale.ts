import { getCalendars, getLocales } from 'expo-localization';
import type { Preferences } from '@/types/records';

/** First defaults, from the phone's own settings. A browser reports none, and gets metric and 24 h. */
export function localePreferences(): Pick<Preferences, 'clock24' | 'weightUnit' | 'volumeUnit'> {
  const usUnits = getLocales()[0].measurementSystem === 'us';
  return {
    clock24: getCalendars()[0].uses24hourClock ?? true,
    weightUnit: usUnits ? 'lb' : 'kg',
    volumeUnit: usUnits ? 'floz' : 'ml',
  };
}
