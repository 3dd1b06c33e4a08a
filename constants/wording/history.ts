function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export const HISTORY = {
  emptyTitle: 'No nights yet',
  emptyMessage: 'Your past nights appear here.',
  loadFailed: 'Couldn’t read your history.',
  monthKept: (kept: number, nights: number): string =>
    `${kept} of ${counted(nights, 'night')} kept the maximum`,
  drinkCount: (count: number): string => (count === 0 ? 'No drinks' : counted(count, 'drink')),
  kept: 'Kept max',
  exceeded: 'Exceeded max',
  raisedMark: '(raised)',
  peak: 'Peak',
  estimatedPeak: 'Estimated peak',
  peakAt: (time: string): string => `Estimated peak, at ${time}`,
  maximum: 'Maximum',
  firstMaximum: 'First maximum',
  raised: 'Raised',
  at: (time: string): string => `at ${time}`,
  timeAbove: 'Time above maximum',
  none: 'None',
  alcohol: 'Alcohol',
  carried: 'Left from earlier',
  started: 'Started',
  plannedEnd: 'Planned end',
  ended: 'Ended',
  autoEnded: 'Ended automatically',
  profile: 'Profile used',
  drinks: 'Drinks',
  noDrinks: 'No drinks were logged.',
  editDrinks: 'Edit drinks',
  editHint: 'Tap a drink to change or delete it.',
  addForgotten: 'Add drink',
  done: 'Done',
  deleteNight: 'Delete night',
  deleteTitle: 'Delete this night?',
  deleteMessage:
    'Its drinks go too, and no longer count toward any estimate. This cannot be undone.',
};
