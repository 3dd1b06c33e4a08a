import { MAX_NAME_CHARACTERS } from '@/constants/limits';
import { SERVING_NAMES } from '@/constants/wording/servings';

/** Pasted line breaks and control characters become spaces. An empty name becomes "Drink". */
export function tidyName(name: string): string {
  return name.replace(/[\s\0-\x1f\x7f]+/g, ' ').trim() || SERVING_NAMES.unnamed;
}

export function nameFits(name: string): boolean {
  return [...tidyName(name)].length <= MAX_NAME_CHARACTERS;
}
