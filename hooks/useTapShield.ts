import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

const DOUBLE_TAP_MS = 350;

/** While it is up, the screen ignores taps, so that the second half of a double tap hits nothing. */
export interface TapShieldControl extends StoreApi<boolean> {
  raise: () => void;
}

export function createTapShield(): TapShieldControl {
  const raised = createStore(() => false);
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    ...raised,
    raise() {
      clearTimeout(timer);
      timer = setTimeout(() => raised.setState(false), DOUBLE_TAP_MS);
      raised.setState(true);
    },
  };
}

export const TapShieldContext = createContext(createTapShield());

export function useTapShield(): TapShieldControl {
  return use(TapShieldContext);
}
