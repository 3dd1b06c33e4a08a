export const PLAN = {
  maximum: 'Maximum estimated BAC',
  maximumHint: 'Your own choice, not a legal limit.',
  lastTime: (max: string, end: string | null): string =>
    `Use last plan: ${max}, ${end ? `until ${end}` : 'open-ended'}`,
  end: 'Ends',
  openEnded: 'Open-ended',
  setEnd: 'End time',
  endsAt: 'Ends at',
  ahead: (day: string, duration: string): string => `${day}, in ${duration}`,
  end_passed: 'The end must be later than now.',
  end_too_late: 'The end must be within 24 hours of the start.',
  begin: 'Starts',
  startedEarlier: 'Started earlier',
  startedAt: 'Started at',
  ago: (day: string, duration: string): string => `${day}, ${duration} ago`,
  startLimit:
    'A night starts at most 12 hours ago, after the last night’s drinks and before its own.',
  carried: (bac: string): string =>
    `An estimated ${bac} is left from an earlier night. It counts tonight.`,
  start: 'Start',
  raiseTitle: 'Raise your maximum?',
  raiseMessage: (from: string, to: string): string =>
    `From ${from} to ${to}. History will show that it was raised.`,
  raise: 'Raise',
};
