import type { View } from 'react-native';

// Phones do all of this by themselves. See the web twin.

export const OUT_OF_REACH = {};

export function spaceBarPress(_press: () => void): object {
  return {};
}

export function rescueFocus(_into: View | null): void {}
