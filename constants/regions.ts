import type { Preferences, RegionId } from '@/types/records';
import type { KINDS, SIZES } from './wording/servings';

export type DrinkKind = keyof typeof KINDS;

/** The usual strength, and each size's millilitres and local name. */
type Menu = [abvPct: number, ...sizes: [volumeMl: number, name: keyof typeof SIZES][]];

interface Region {
  /** The phone's region codes that belong to it, where its id is not the only one. */
  codes?: string[];
  standardDrinkGrams?: number;
  /** First defaults, where they are not kg, ml and %. */
  units?: Partial<Pick<Preferences, 'weightUnit' | 'volumeUnit' | 'displayUnit'>>;
  /** Cider comes in the same sizes, unless it has its own. */
  beer: Menu;
  cider?: Menu;
  wine: Menu;
  spirits: Menu;
}

const PERMILLE = { displayUnit: 'permille' } as const;

// Where usual strengths range, this has the higher: a low guess gives a wrong green.
// prettier-ignore
export const REGIONS: Record<RegionId, Region> = {
  AU: {
    standardDrinkGrams: 10,
    beer: [4.8, [285, 'middy'], [375, 'stubby'], [425, 'schooner']],
    wine: [13.5, [150, 'glass']],
    spirits: [40, [30, 'single'], [60, 'double']],
  },
  CA: {
    standardDrinkGrams: 13.6,
    units: { weightUnit: 'lb' },
    beer: [5, [341, 'bottle'], [473, 'tallCan'], [568, 'pint']],
    wine: [12, [142, 'glass']],
    spirits: [40, [28, 'small'], [43, 'large']],
  },
  FR: {
    standardDrinkGrams: 10,
    units: PERMILLE,
    beer: [5, [250, 'demi'], [500, 'pinte']],
    wine: [12, [100, 'small'], [120, 'glass']],
    spirits: [40, [25, 'small'], [40, 'large']],
  },
  DE: {
    standardDrinkGrams: 12,
    units: PERMILLE,
    beer: [5, [330, 'small'], [500, 'halbe']],
    cider: [5, [330, 'small'], [500, 'large']],
    wine: [11, [100, 'small'], [200, 'glass']],
    spirits: [40, [20, 'single'], [40, 'double']],
  },
  IE: {
    standardDrinkGrams: 10,
    beer: [4.5, [284, 'half'], [500, 'can'], [568, 'pint']],
    wine: [12.5, [100, 'small'], [187, 'quarterBottle']],
    spirits: [40, [35.5, 'single'], [71, 'double']],
  },
  NL: {
    standardDrinkGrams: 10,
    units: PERMILLE,
    beer: [5, [200, 'fluitje'], [250, 'vaasje'], [330, 'bottle'], [500, 'large']],
    cider: [5, [250, 'glass'], [330, 'bottle'], [500, 'large']],
    wine: [12, [100, 'glass']],
    spirits: [35, [35, 'single']],
  },
  NZ: {
    standardDrinkGrams: 10,
    beer: [5, [330, 'bottle'], [500, 'large']],
    wine: [13.5, [150, 'glass']],
    spirits: [40, [30, 'single'], [60, 'double']],
  },
  nordic: {
    codes: ['DK', 'FI', 'IS', 'NO', 'SE', 'AX', 'FO', 'GL'],
    standardDrinkGrams: 12,
    units: PERMILLE,
    beer: [5.5, [330, 'small'], [400, 'medium'], [500, 'large']],
    wine: [12, [125, 'small'], [150, 'medium'], [175, 'large']],
    spirits: [40, [20, 'small'], [40, 'medium'], [60, 'large']],
  },
  ES: {
    standardDrinkGrams: 10,
    units: PERMILLE,
    beer: [5, [200, 'cana'], [330, 'tercio']],
    cider: [5, [200, 'glass'], [330, 'bottle']],
    wine: [13, [100, 'copa']],
    spirits: [40, [40, 'single']],
  },
  GB: {
    standardDrinkGrams: 8,
    beer: [5, [284, 'half'], [330, 'bottle'], [440, 'can'], [568, 'pint']],
    wine: [13, [125, 'small'], [175, 'medium'], [250, 'large']],
    spirits: [40, [25, 'single'], [35, 'large'], [50, 'double'], [70, 'largeDouble']],
  },
  US: {
    standardDrinkGrams: 14,
    units: { weightUnit: 'lb', volumeUnit: 'floz' },
    beer: [5, [355, 'can'], [473, 'pint']],
    wine: [12, [148, 'glass']],
    spirits: [40, [44, 'single'], [89, 'double']],
  },
  other: {
    beer: [5, [250, 'small'], [330, 'bottle'], [500, 'large']],
    wine: [13, [100, 'small'], [150, 'medium'], [200, 'large']],
    spirits: [40, [20, 'small'], [40, 'medium'], [50, 'large']],
  },
};

/** What a strength steps through. */
// prettier-ignore
export const COMMON_STRENGTHS: Record<DrinkKind, number[]> = {
  beer: [0.5, 2.7, 3, 3.5, 3.8, 4, 4.2, 4.5, 4.8, 5, 5.2, 5.5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 10, 12],
  cider: [2, 3, 3.5, 4, 4.5, 4.8, 5, 5.5, 6, 6.5, 7, 7.5, 8, 8.5],
  wine: [5.5, 8, 9, 10, 10.5, 11, 11.5, 12, 12.5, 13, 13.5, 14, 14.5, 15, 16, 17.5, 20],
  spirits: [15, 17, 20, 25, 30, 35, 37.5, 40, 43, 45, 47, 50, 55, 60, 75],
};
