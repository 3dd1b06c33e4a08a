import type { View } from 'react-native';

/** A style that takes a hidden tab out of the keyboard's way, and keeps its layout for the return. */
export const OUT_OF_REACH = { contentVisibility: 'hidden' };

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

/** Moves the focus if the control that held it has just gone. */
export function rescueFocus(into: View | null): void {
  const focused = document.activeElement;
  if (focused === document.body || !focused?.checkVisibility()) into?.focus();
}
