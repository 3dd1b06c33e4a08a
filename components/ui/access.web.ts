import type { View } from 'react-native';

export const TAB_ROLES = { bar: { role: 'tablist' }, tab: 'tab' };

/** A style that takes a hidden tab out of the keyboard's way, and keeps its layout for the return. */
export const OUT_OF_REACH = { contentVisibility: 'hidden' };

export const COVERED = { 'aria-hidden': true, inert: true };

/** Props that press a checkbox, radio or tab on Space. react-native-web does so only for buttons. */
export function spaceBarPress(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}

export function moveFocusInto(layer: (View & HTMLElement) | null): void {
  if (!layer?.contains(document.activeElement)) layer?.focus();
}

/** react-native-web's Modal does this by itself. */
export function returnFocusTo(): void {}
