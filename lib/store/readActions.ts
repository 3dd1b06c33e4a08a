import { startOfMonth } from 'date-fns/startOfMonth';
import { toIso, toMs } from '@/lib/format/instants';
import { refuseUnless } from '@/lib/night/refusal';
import { OpenError } from '@/lib/storage/types';
import type { EndedNight } from '@/types/records';
import { loadUpTo } from './nearbyNights';
import { NO_DATA } from './state';
import type { Update, Workspace } from './workspace';

const HISTORY_PAGE = 12;

export async function open({ storage }: Workspace): Update {
  try {
    const essentials = await storage.load();
    return { ...NO_DATA, ...essentials, recent: await loadUpTo(storage), phase: 'ready' };
  } catch (error) {
    return { ...NO_DATA, phase: error instanceof OpenError ? error.failure : 'unreadable' };
  }
}

/** A page runs on to the start of its last month, so that no month's header counts only a part. */
export async function loadMoreHistory({ state, storage }: Workspace): Update {
  if (state.history?.olderThan === null) return {};
  const loaded = state.history?.summaries ?? [];
  const page = await storage.loadSummaries({
    before: state.history?.olderThan,
    newest: HISTORY_PAGE,
  });
  if (page.length < HISTORY_PAGE) {
    return { history: { summaries: [...loaded, ...page], olderThan: null } };
  }
  const before = page[page.length - 1].night.startAt;
  const from = toIso(startOfMonth(toMs(before)).getTime());
  const restOfMonth = await storage.loadSummaries({ from, before });
  return { history: { summaries: [...loaded, ...page, ...restOfMonth], olderThan: from } };
}

export async function openNight({ storage }: Workspace, night: EndedNight): Update {
  const opened = await loadUpTo(storage, toIso(toMs(night.startAt) + 1));
  refuseUnless(opened.at(-1)?.night.id === night.id, 'no_longer_there');
  return { opened };
}
