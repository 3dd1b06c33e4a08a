import type { Failure } from '@/types/outcome';

export const COMMON = {
  save: 'Save',
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  retry: 'Retry',
  now: 'Now',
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

export const FAILURES: Record<Failure, string> = {
  storage: "Couldn't save, try again",
  night_full: 'A night holds at most 500 drinks. End this night and plan another to keep logging.',
  night_already_active: 'A night is already active.',
  out_of_range: 'A value is outside its limits.',
  time_out_of_range: 'That time no longer lies within this night. Pick another.',
  no_longer_there: 'That has already been changed or deleted.',
};

export const NUMBER_PROBLEMS = {
  limits: (min: number, max: number, unit: string): string => `${min} to ${max} ${unit}`,
  out_of_range: (limits: string): string => `Must be from ${limits}.`,
  empty: (limits: string): string => `Enter a number from ${limits}.`,
  other_unit: (unit: string): string => `Only “${unit}” may follow the number here.`,
  not_a_number: 'That is not one plain number. Use digits, such as 45 or 4.5.',
  several_marks: 'There is more than one decimal mark.',
  thousands_or_decimal: 'Thousands or decimals? Type it like 1000 or 1.5.',
};

export const TIME_PROBLEMS = {
  empty: 'Enter a time.',
  not_a_time: 'That is not a time. Type it as 23:50 or 11:50 pm.',
  no_such_time: 'The clock has no such time.',
  am_or_pm: 'Add am or pm.',
  between: (from: string, to: string): string => `Pick a time from ${from} to ${to}.`,
};
