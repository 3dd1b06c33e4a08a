import { LONGEST_NIGHT_HOURS, PAST_NIGHT_YEARS } from '../limits';

/** NIH MedlinePlus Magazine, Spring 2014. Its next band starts at 0.06; the gap counts toward it. */
const MILD_UP_TO_PCT = 0.05;

export const PLAN = {
  maximum: 'Maximum estimated BAC',
  maximumHint: 'Your own choice, not a legal limit.',
  meaning: (maxBacPct: number): string =>
    maxBacPct <= MILD_UP_TO_PCT
      ? 'This level commonly means mild impairment (NIH).'
      : 'This level commonly means increased impairment, and more risk of injury (NIH).',
  lastTime: (max: string, end: string | null): string =>
    `Use last plan: ${max}, ${end ? `until ${end}` : 'open-ended'}`,
  end: 'Ends',
  openEnded: 'Open-ended',
  setEnd: 'End time',
  endsAt: 'Ends at',
  ahead: (day: string, duration: string): string => `${day}, in ${duration}`,
  end_too_early: 'The end must be later than now.',
  end_too_late: `The end must be within ${LONGEST_NIGHT_HOURS} hours of the start.`,
  begin: 'Starts',
  startedEarlier: 'Started earlier',
  startedAt: 'Started at',
  ago: (day: string, duration: string): string => `${day}, ${duration} ago`,
  carried: (bac: string): string =>
    `An estimated ${bac} is left from an earlier night. It counts tonight.`,
  start: 'Start',
  raiseTitle: 'Raise your maximum?',
  raiseMessage: (from: string, to: string): string =>
    `From ${from} to ${to}. History will show the raise, and still judge the night by the lower maximum.`,
  raise: 'Raise',
};

export const PAST_NIGHT = {
  add: 'Add night',
  title: 'Add a past night',
  date: 'Date',
  noDate: 'Pick a date.',
  tooOld: `A past night can be at most ${PAST_NIGHT_YEARS} years back.`,
  next: 'Add its drinks',
  inTheWayTitle: 'A night covers that time',
  inTheWayMessage: (start: string): string =>
    `The night that began ${start} was already under way. Add the drinks to it?`,
  addThere: 'Add to it',
};
