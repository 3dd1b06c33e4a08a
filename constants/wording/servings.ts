import type { RegionId } from '@/types/records';

export const SERVING_NAMES = {
  beer: 'Beer',
  wine: 'Wine',
  shot: 'Shot',
  cocktail: 'Cocktail',
  largeBeer: 'Large beer',
  pint: 'UK pint',
  beer12oz: '12 oz beer',
  usPint: 'US pint',
  largeWine: 'Large wine',
  double: 'Double shot',
  unnamed: 'Drink',
};

export const KINDS = {
  beer: { heading: 'Beer', noun: 'beer' },
  wine: { heading: 'Wine', noun: 'wine' },
  spirits: { heading: 'Spirits', noun: 'shot' },
  cider: { heading: 'Cider', noun: 'cider' },
};

/** What a size is called under its kind's heading, and in a list of drinks. */
interface SizeName {
  label: string;
  of: (noun: string) => string;
}

const measure = (label: string): SizeName => ({ label, of: (noun) => `${label} of ${noun}` });
const adjective = (label: string): SizeName => ({ label, of: (noun) => `${label} ${noun}` });

export const SIZES = {
  small: adjective('Small'),
  medium: adjective('Medium'),
  large: adjective('Large'),
  single: adjective('Single'),
  double: adjective('Double'),
  largeDouble: adjective('Large double'),
  glass: measure('Glass'),
  bottle: measure('Bottle'),
  quarterBottle: measure('Quarter bottle'),
  can: measure('Can'),
  tallCan: measure('Tall can'),
  half: measure('Half'),
  pint: measure('Pint'),
  middy: measure('Middy'),
  stubby: measure('Stubby'),
  schooner: measure('Schooner'),
  halbe: measure('Halbe'),
  demi: measure('Demi'),
  pinte: measure('Pinte'),
  cana: measure('Caña'),
  tercio: measure('Tercio'),
  copa: measure('Copa'),
  fluitje: measure('Fluitje'),
  vaasje: measure('Vaasje'),
};

export const REGION_NAMES: Record<RegionId, string> = {
  AU: 'Australia',
  CA: 'Canada',
  FR: 'France',
  DE: 'Germany',
  IE: 'Ireland',
  NL: 'Netherlands',
  NZ: 'New Zealand',
  nordic: 'Nordic countries',
  ES: 'Spain',
  GB: 'United Kingdom',
  US: 'United States',
  other: 'General metric',
};
