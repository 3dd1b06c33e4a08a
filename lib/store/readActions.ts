import { toIso, toMs } from '@/lib/format/instants';
import { refuseUnless } from '@/lib/night/refusal';
import { OpenError } from '@/lib/storage/types';
import type { EndedNight } from '@/types/records';
import { loadHistoryPage } from './historyPage';
import { loadUpTo } from './nearbyNights';
import { NO_DATA } from './state';
import type { Update, Workspace } from './workspace';

export async function open({ storage }: Workspace): Update {
  try {
    const essentials = await storage.load();
    const recent = await loadUpTo(storage);
    const history = await loadHistoryPage(storage);
    return { ...NO_DATA, ...essentials, recent, history, phase: 'ready' };
  } catch (error) {
    return { ...NO_DATA, phase: error instanceof OpenError ? error.failure : 'unreadable' };
  }
}

export async function loadMoreHistory({ state: { history }, storage }: Workspace): Update {
  if (history.olderThan === null) return {};
  const { summaries, olderThan } = await loadHistoryPage(storage, history.olderThan);
  return { history: { summaries: [...history.summaries, ...summaries], olderThan } };
}

export async function openNight({ storage }: Workspace, night: EndedNight): Update {
  const opened = await loadUpTo(storage, toIso(toMs(night.startAt) + 1));
  refuseUnless(opened.at(-1)?.night.id === night.id, 'no_longer_there');
  return { opened };
}
