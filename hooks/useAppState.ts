import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Actions, AppStore } from '@/lib/store';
import { withActive, type AppState } from '@/lib/store/state';
import { floorToMinute } from '@/lib/time/instants';
import type { NightLog, Profile } from '@/types/records';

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
  return useAppState(({ nowMs }) => floorToMinute(nowMs));
}

export function useProfile(): Profile {
  const profile = useAppState((state) => state.profile);
  if (!profile) throw new Error('The tabs are shown only once there is a profile');
  return profile;
}

/** The nights around tonight, or around the given one if History has it open. */
export function useLogs(nightId?: string): NightLog[] {
  const ended = useAppState((state) => {
    const opened = nightId === state.openedNightId && nightId !== state.active?.night.id;
    return opened ? state.openedLogs : state.earlierLogs;
  });
  const active = useAppState((state) => state.active);
  return withActive(ended, active);
}
