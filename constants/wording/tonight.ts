import { LONGEST_NIGHT_HOURS } from '../limits';

const NONE_BEFORE_END = 'No more drinks fit before end';

export const NOTHING_FITS = 'No standard drink fits this maximum';

interface Facts {
  standardDrink: string;
  nextFit: string | null;
  end: string | null;
}

/** By the engine's reason code. */
export const SIGNALS = {
  fits: ({ standardDrink }: Facts): [string, string] => [
    'Fits now',
    `Tested: one standard drink, ${standardDrink}.`,
  ],
  wait: ({ standardDrink, nextFit }: Facts): [string, string] => [
    `Wait until ${nextFit}`,
    `Too soon for a standard drink, ${standardDrink}.`,
  ],
  above_max: ({ nextFit }: Facts): [string, string] => [
    'Above your maximum',
    nextFit ? `No standard drink fits before ${nextFit}.` : 'Nothing more fits in this plan.',
  ],
  wait_outlasts_end: ({ end }: Facts): [string, string] => [
    NONE_BEFORE_END,
    `The wait would outlast your end at ${end}.`,
  ],
  end_passed: ({ end }: Facts): [string, string] => [
    NONE_BEFORE_END,
    `Your planned end at ${end} has passed.`,
  ],
  wait_outlasts_night: (): [string, string] => [
    'No more drinks fit tonight',
    `The wait would outlast the night’s ${LONGEST_NIGHT_HOURS} hours.`,
  ],
  standard_drink_too_much: ({ standardDrink }: Facts): [string, string] => [
    NOTHING_FITS,
    `One drink of ${standardDrink} alone would pass it.`,
  ],
};

export const SIGNAL = {
  toWait: (duration: string): string => `${duration} to wait`,
  emergency:
    'Stop drinking and stay with someone. Call the local emergency number if anyone is hard to wake or breathing slowly.',
  estimated: 'Estimated',
  maximum: 'Maximum',
  rising: (peak: string, time: string): string => `Rising: heading to ${peak} at ${time}.`,
  risingAbove: 'That is above the maximum.',
  falling: 'Falling.',
  zero: 'Zero here does not mean none.',
  zeroLater: 'Even zero here does not mean none.',
  anotherWaits: (name: string, time: string): string =>
    `Another ${name} would not fit before ${time}.`,
  anotherNever: (name: string): string => `Another ${name} would not fit in this plan.`,
  ends: (time: string): string => `Ends ${time}`,
  endPassed: (time: string): string => `End was ${time}`,
  carried: (bac: string): string => `Began with ${bac} from an earlier night.`,
  carriedLater: 'Includes drinks from an earlier night.',
};

export const QUIET = {
  headline: 'Night still open',
  lastDrink: (when: string): string => `Last drink: ${when}.`,
  noDrinkSince: (when: string): string => `No drinks since its start, ${when}.`,
  stillOut: 'Still out',
  question: 'Which night is this for?',
  newNight: 'A new night',
  newNightCaption: (max: string): string => `Ends the open one. Maximum ${max}`,
  sameNight: 'The same night',
  sameNightCaption: (start: string): string => `Open since ${start}`,
  forgotten: 'A forgotten drink',
  forgottenCaption: (when: string): string => `Had back then, at ${when}`,
};

export const TONIGHT = {
  emptyTitle: 'No night planned',
  emptyMessage: 'Choose a maximum, then log each drink.',
  planNight: 'Plan night',
  editPlan: 'Edit plan',
  lastNight: 'Your last night',
  addForgotten: 'Add a forgotten drink',
  resume: 'Resume night',
  checkClock: (now: string): string =>
    `This phone says ${now}, which is before your last entry. Check its date and time.`,
  countsAsNow: 'Later entries count as now.',
  noSignal: 'There is no estimate until they are right.',
  clockIsRight: 'This time is right',
  autoEnded: (day: string): string =>
    `Your night of ${day} was ended automatically after ${LONGEST_NIGHT_HOURS} hours.`,
  drinks: 'Drinks',
  noDrinks: 'Nothing logged yet. Log each drink at the first sip: the estimate assumes that.',
  endNight: 'End night',
  endTitle: 'End this night?',
  endMessage: 'It moves to History. Any alcohol still estimated carries into your next night.',
};
