export const EXPLAINER = {
  title: 'How this is estimated',
  sum: 'Tonight’s sum',
  grams: 'Alcohol logged',
  beforeElimination: 'Before elimination',
  carried: 'Left from earlier',
  unabsorbed: 'Not yet absorbed',
  eliminated: 'Eliminated so far',
  current: 'Estimate now',
};

/** Figures arrive formatted, so that each is in the user's unit. */
interface Figures {
  weight: string;
  ratio: number;
  absorptionMinutes: number;
  rate: string;
  highSideRate: string;
  bac: (pct: number) => string;
}

export function explainerSections(figures: Figures): { title: string; text: string }[] {
  const { weight, ratio, absorptionMinutes, rate, highSideRate, bac } = figures;
  return [
    {
      title: 'What it assumes',
      text: `The Widmark formula spreads alcohol through ${ratio} of your ${weight}. Each drink is absorbed evenly over ${absorptionMinutes} minutes, and the estimate falls by ${rate} an hour.`,
    },
    {
      title: 'What it cannot know',
      text: 'Food, medicines, illness, pregnancy, your body composition, the real pour, and any drink that you did not log.',
    },
    {
      title: 'How far off it can be',
      text: `In one study, 83 fasted men given the same dose for their weight peaked between ${bac(0.052)} and ${bac(0.136)}, where this model gives ${bac(0.093)} (J Forensic Sci, 1991). No fixed percentage describes the error.`,
    },
    {
      title: 'The high side',
      text: `The chart’s faint shade shows the same drinks absorbed at once and cleared at only ${highSideRate} an hour. It is an illustration, not an upper limit, and the signal does not use it.`,
    },
    {
      title: 'Your maximum',
      text: 'It is your own choice, not a legal limit. Questions about your health are for a doctor.',
    },
  ];
}
