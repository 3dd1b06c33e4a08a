export const SETTINGS = {
  estimate: 'Estimate',
  profile: 'Profile',
  elimination: 'Elimination rate',
  perHour: (bac: string): string => `${bac} an hour`,
  eliminationHint: (usual: string): string =>
    `How fast the estimate falls each hour. The default is ${usual}. A higher rate shortens the waits, but not what your body needs.`,
  display: 'Display',
  unit: 'BAC unit',
  unitCaptions: { pct: 'g/dL', permille: 'g/L' },
  volumeUnit: 'Volume unit',
  region: 'Region for drink sizes',
  regionHint: 'Chooses the servings under Other sizes. Your units stay as they are.',
  asPhone: (region: string): string => `As the phone: ${region}`,
  clock: 'Clock',
  clock24: '24-hour',
  clock12: '12-hour',
  app: 'This app',
  safety: 'Safety information',
  about: 'About',
  version: (name: string, version: string): string => `${name}, version ${version}`,
  aboutSections: [
    {
      title: 'Privacy',
      text: 'All data is stored only on this device. There is no account, advertising, analytics, tracking or cloud sync, and nothing is sent to the developer.',
    },
    {
      title: 'No backup',
      text: 'Your data is left out of the phone’s backups, so a lost phone means lost history.',
    },
  ],
};

export const WIPE = {
  action: 'Delete all data',
  title: 'Delete all data?',
  message: 'Your profile, nights and drinks are erased from this device. This cannot be undone.',
  word: 'delete',
  label: 'Type DELETE to confirm',
  confirm: 'Delete',
};
