import type { Focusable } from './access';

let control: Focusable = { current: null };

export function noteTap(tapped: Focusable): void {
  control = tapped;
}

/** Whatever opened a sheet is where a screen reader's focus returns. */
export function lastTapped(): Focusable {
  return control;
}
