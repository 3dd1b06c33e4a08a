export const FOOTER = 'Estimate only. Never drive.';

/** Shown at the gate and in Settings. */
export const STATEMENTS = [
  {
    icon: 'speed',
    title: 'An estimate, not a measurement',
    text: 'It is approximate, comes only from what you enter, does not measure your real blood alcohol (BAC), and may be wrong.',
  },
  {
    icon: 'directions-car',
    title: 'Never for driving',
    text: 'Never use it for driving, medical or legal decisions.',
  },
  {
    icon: 'medical-services',
    title: 'Not a medical device',
    text: 'It does not diagnose, treat, cure or prevent any condition.',
  },
  {
    icon: 'gavel',
    title: 'For adults, within the law',
    text: 'It does not encourage drinking or underage drinking. Follow local alcohol laws and age limits.',
  },
] as const;

export const GATE = {
  purpose: 'Paces your drinks against a maximum that you choose.',
  age: 'I am of legal drinking age where I am',
  understand: 'I understand',
  continue: 'Continue',
  decline: 'I can’t confirm this',
  declined: 'This app cannot be used unless you confirm both.',
};

export const TROUBLE = {
  unreadable: {
    title: 'Your data can’t be read',
    message: 'Nothing that you saved has been erased. Try again, or restart the app.',
  },
  newer_version: {
    title: 'This data needs a newer app',
    message: 'It was saved by a later version. Nothing has been erased. Update the app to open it.',
  },
  open_elsewhere: {
    title: 'The app is open elsewhere',
    message: 'Another tab is using your data. Close that tab, then try again.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'There is no estimate to show. What you saved is still stored.',
  },
};
