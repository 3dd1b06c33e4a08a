import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { floorToMinute } from '@/lib/format/instants';
import type { Actions, AppStore } from '@/lib/store';
import { selectNowMs, type AppState } from '@/lib/store/state';
import type { Profile } from '@/types/records';

export const StoreContext = createContext<AppStore | null>(null);

function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('The store is provided by Root');
  return store;
}

export function useAppState<Slice>(select: (state: AppState) => Slice): Slice {
  return useStore(useAppStore(), select);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

/** The current minute, so that a component redraws once a minute and no more. */
export function useNowMs(): number {
  return useAppState((state) => floorToMinute(selectNowMs(state)));
}

export function useProfile(): Profile {
  const profile = useAppState((state) => state.profile);
  if (!profile) throw new Error('The tabs are shown only once there is a profile');
  return profile;
}
