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
    'The wait would outlast the night’s 24 hours.',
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
  falling: (peak: string, time: string): string => `Falling. Peak was ${peak} at ${time}.`,
  zero: 'Your real level may be higher than this.',
};

export const TONIGHT = {
  emptyTitle: 'No night planned',
  emptyMessage: 'Choose a maximum, then log each drink.',
  leftFromLastNight: (bac: string): string => `An estimated ${bac} is left from your last night.`,
  planNight: 'Plan night',
  editPlan: 'Edit plan',
  carried: (bac: string): string => `Began with ${bac} from an earlier night.`,
  clockBehind: (when: string): string =>
    `This phone’s clock is earlier than your last entry. Until it catches up, the app takes ${when} as now.`,
  endPassed: 'Past your planned end. Logging stays open.',
  autoEnded: (day: string): string =>
    `Your night of ${day} was ended automatically after 24 hours.`,
  dismiss: 'Dismiss',
  drinks: 'Tonight’s drinks',
  noDrinks: 'Nothing logged yet.',
  endNight: 'End night',
  endTitle: 'End this night?',
  endMessage: 'It moves to History. Any alcohol still estimated carries into your next night.',
};
