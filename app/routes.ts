import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

/** `Night` has no tab of its own: it opens from History, under History's tab. */
export type Routes = Record<'Tonight' | 'History' | 'Settings', undefined> & {
  Night: { editing: boolean } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = BottomTabScreenProps<Routes, Name>;
