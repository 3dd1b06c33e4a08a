import type { View } from 'react-native';

// Phones do both of these by themselves. See the web twin.

export function spaceBarPress(_press: () => void): object {
  return {};
}

export function rescueFocus(_into: View | null): void {}
