import { createContext, use } from 'react';

export const TapShieldContext = createContext<() => void>(() => {});

/** Gives a function that makes the screen ignore the second half of a double tap. */
export function useTapShield(): () => void {
  return use(TapShieldContext);
}
