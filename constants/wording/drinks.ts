import { MAX_NAME_CHARACTERS } from '../limits';

/** The UK's standard drink, which nobody there calls that. */
const UNIT_GRAMS = 8;

export const COUNTS = {
  short: (count: string, sizeGrams: number): string =>
    `${count} ${sizeGrams === UNIT_GRAMS ? 'units' : 'standard'}`,
  long: (count: string, sizeGrams: number): string =>
    `${count} ${sizeGrams === UNIT_GRAMS ? 'units' : 'standard drinks'} of ${sizeGrams} g`,
};

export const DRINKS = {
  add: '+ Drink',
  addTitles: { same_night: 'Add a drink', new_night: 'First drink', forgotten: 'Forgotten drink' },
  editTitle: 'Edit drink',
  custom: 'Custom drink',
  when: 'When',
  whenHint: 'Now, or how long ago?',
  logsAt: (time: string): string => `At ${time}.`,
  logsAtStart: (time: string): string => `At ${time}. The night will start then.`,
  logsAtLimit: (time: string): string => `At ${time}, as far back as this night can go.`,
  earlier: (duration: string): string => `${duration} earlier`,
  later: (duration: string): string => `${duration} later`,
  startThen: (time: string): string => `Start the night at ${time}`,
  otherSizes: 'Other sizes',
  usualSizes: 'Usual sizes',
  terse: { otherSizes: 'Sizes', usualSizes: 'Usual', custom: 'Custom' },
  furtherSizes: 'More',
  strengthOf: (kind: string): string => `${kind} strength`,
  asSpirit: (volume: string, abv: string): string => `${volume} of ${abv} spirit`,
  forget: (name: string): string => `Remove ${name} from recent drinks`,
  notBefore: (time: string): string => `Not before ${time}`,
  notInPlan: 'No time in this plan',
  repeat: (name: string): string => `Repeat ${name}`,
  name: 'Name',
  nameTooLong: `A name can have at most ${MAX_NAME_CHARACTERS} characters.`,
  volume: 'Volume',
  abv: 'Alcohol (ABV)',
  share: 'How much of it',
  shares: new Map([
    [0.25, '¼'],
    [0.5, '½'],
    [0.75, '¾'],
    [1, 'All'],
  ]),
  partOf: (share: string | undefined, size: string): string => `${share} of ${size}`,
  time: 'Time',
  gramsPending: 'Enter a volume and ABV to see the alcohol.',
  delete: 'Delete',
  slipTitles: { small: 'Is it this small?', large: 'Save as one drink?' },
  slipMessage: (size: string, alcohol: string): string =>
    `${size} comes to ${alcohol}. Check the volume, its unit and the ABV.`,
  showEarlier: (count: number): string => `Show earlier drinks (${count})`,
  undo: 'Undo',
  /** Each follows the drink's name. */
  verbs: { added: 'logged', edited: 'changed', deleted: 'deleted', removed: 'removed' },
  at: (verb: string, time: string): string => `${verb} at ${time}`,
};
