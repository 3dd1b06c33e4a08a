import type { Failure } from '@/types/results';
import { BACKDATE_HOURS, LONGEST_NIGHT_HOURS, MAX_DRINKS_PER_NIGHT } from '../limits';

export const COMMON = {
  save: 'Save',
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  retry: 'Retry',
  dismiss: 'Dismiss',
  now: 'Now',
  ago: (duration: string): string => `${duration} ago`,
  notSaved: 'Your last change was not saved.',
  lower: (what: string): string => `Lower ${what}`,
  raise: (what: string): string => `Raise ${what}`,
  unitOf: (what: string): string => `${what} unit`,
};

export const TABS = { Tonight: 'Tonight', History: 'History', Settings: 'Settings' };

export const NEARBY_DAYS: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export const REPEATED_HOUR = { first: '(first)', second: '(second)' };

/** By minutes. */
export const AGO_LABELS = { 15: '15m', 30: '30m', 60: '1h', 90: '1½h', 120: '2h', 180: '3h' };

export const FAILURES: Record<Failure, string> = {
  storage: "Couldn't save, try again",
  night_full: `A night holds at most ${MAX_DRINKS_PER_NIGHT} drinks. End this night and plan another to keep logging.`,
  night_in_the_way: 'Another night already covers that time.',
  crashed: 'Something went wrong.',
  night_already_active: 'A night is already active.',
  out_of_range: 'A value is outside its limits.',
  time_out_of_range: 'That time no longer lies within this night. Pick another.',
  no_longer_there: 'That has already been changed or deleted.',
};

export const NUMBER_PROBLEMS = {
  limits: (min: string, max: string): string => `${min} to ${max}`,
  out_of_range: (limits: string): string => `Must be from ${limits}.`,
  empty: (limits: string): string => `Enter a number from ${limits}.`,
  other_unit: (units: string[]): string =>
    `Only ${units.join(', ').replace(/, ([^,]+)$/, ' or $1')} may follow the number here.`,
  decimal_stones: 'Decimal stones could be misread. Give whole stones and pounds, like 9 st 7.',
  too_many_pounds: 'The pounds after stones must be under 14.',
  unit_beside_pounds: 'Only stones go with pounds. Clear the pounds, or remove the unit.',
  not_a_number: 'That is not one plain number. Use digits, such as 45 or 4.5.',
  several_marks: 'There is more than one decimal mark.',
  thousands_or_decimal: 'Thousands or decimals? Type it like 1000 or 1.5.',
};

export const TIME_PROBLEMS = {
  empty: 'Enter a time.',
  not_a_time: 'That is not a time. Type it as 23:50 or 11:50 pm.',
  no_such_time: 'The clock has no such time.',
  am_or_pm: 'Add am or pm.',
  notYet: 'That time has not come yet.',
  beforeStart: (start: string): string => `That is before the night’s start at ${start}.`,
  afterFirstDrink: (time: string): string =>
    `A night can’t start after its first drink, at ${time}.`,
  tooEarlyTonight: (earliest: string): string =>
    `The earliest is ${earliest}. A night starts at most ${BACKDATE_HOURS} hours ago, and after the one before.`,
  outsidePastNight: (side: 'earliest' | 'latest', time: string): string =>
    `The ${side} is ${time}. A night lasts at most ${LONGEST_NIGHT_HOURS} hours, and stays clear of other nights.`,
};
