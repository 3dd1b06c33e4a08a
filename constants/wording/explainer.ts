export const EXPLAINER = {
  title: 'How this is estimated',
  sum: 'Tonight’s sum',
  grams: 'Alcohol logged',
  beforeElimination: 'Before elimination',
  carried: 'Left from earlier',
  carriedUnabsorbed: 'Still absorbing from earlier',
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

interface Passage {
  title: string;
  text: string;
}

/** Shown with tonight's sum, and in Settings. */
export function limitSections(bac: Figures['bac']): Passage[] {
  return [
    {
      title: 'How far off it can be',
      text: `In one study, 83 fasted men given the same dose for their weight peaked between ${bac(0.052)} and ${bac(0.136)}, where this model gives ${bac(0.093)} (J Forensic Sci, 1991). No fixed percentage describes the error.`,
    },
    {
      title: 'An empty stomach peaks higher',
      text: `Of 10 men who drank without eating, 8 peaked above this model’s ${bac(0.037)}, the highest at ${bac(0.055)} (Kechagias et al.).`,
    },
    {
      title: 'Bar pours run large',
      text: 'In 80 Californian bars and restaurants, wine averaged 43 % more alcohol than a US standard drink, mixed drinks 42 % more and draught beer 22 % more (Kerr et al., 2008).',
    },
    {
      title: 'Stomach surgery can double a peak',
      text: 'After weight-loss surgery on the stomach, peaks were about twice as high (PubMed Central, PMC5844810).',
    },
    {
      title: 'Zero does not mean none',
      text: `This model reached zero at a time when ${bac(0.007)} was still measured (published blood curves, collected at github.com/willov/ameta).`,
    },
  ];
}

export function explainerSections(figures: Figures): Passage[] {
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
    ...limitSections(bac),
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
