import { findLog, isEnded, withReplaced } from '@/lib/night/logs';
import type { NightLog } from '@/types/records';
import type { AppState, History } from './state';

function inHistory(history: History, changed: readonly NightLog[], removedId?: string): History {
  const untouched = history.summaries.filter(
    ({ night }) => night.id !== removedId && !findLog(changed, night.id),
  );
  const fresh = changed
    .filter(isEnded)
    .filter(({ night }) => night.startAt >= (history.olderThan ?? ''))
    .map(({ night, drinks }) => ({ night, drinkCount: drinks.length }));
  if (fresh.length === 0 && untouched.length === history.summaries.length) return history;
  const summaries = [...fresh, ...untouched].sort((a, b) =>
    a.night.startAt > b.night.startAt ? -1 : 1,
  );
  return { ...history, summaries };
}

/** Brings every part of the state that holds nights in line with a stored change. */
export function reflect(
  state: AppState,
  changed: readonly NightLog[],
  removedId?: string,
): Pick<AppState, 'recent' | 'opened' | 'history' | 'notices'> {
  const remaining = (logs: NightLog[]): NightLog[] =>
    withReplaced(logs, changed).filter(({ night }) => night.id !== removedId);
  const notices = [
    ...state.notices.filter(({ id }) => id !== removedId && !findLog(changed, id)),
    ...changed.filter(isEnded).map(({ night }) => night),
  ];
  return {
    recent: remaining(state.recent),
    opened: state.opened.at(-1)?.night.id === removedId ? [] : remaining(state.opened),
    history: inHistory(state.history, changed, removedId),
    notices: notices
      .filter(({ autoEndNotice }) => autoEndNotice === 'pending')
      .sort((a, b) => (a.startAt > b.startAt ? 1 : -1)),
  };
}
