import { isStale } from '@/lib/night/clock';
import { correctedPeaks, finishNight } from '@/lib/night/ending';
import { activeLog, findLog, isEnded } from '@/lib/night/logs';
import { beginNight, replan, type Plan } from '@/lib/night/plan';
import { refuseUnless } from '@/lib/night/refusal';
import type { EndedNight, NightLog } from '@/types/records';
import { loadAround, loadUpTo, withEarlier } from './nearbyNights';
import { reflect } from './reflect';
import type { Update, Workspace } from './workspace';

async function savePlanned({ storage }: Workspace, log: NightLog): Update {
  const recent = await withEarlier(storage, log);
  await storage.save({ nights: [log.night] });
  // A start may have moved past the drink that Undo would bring back.
  return { recent, undoable: null };
}

export async function startNight(work: Workspace, plan: Plan): Update {
  refuseUnless(work.state.profile, 'no_longer_there');
  const night = beginNight(work.state.recent, plan, work.newId(), work.nowMs);
  return savePlanned(work, { night, drinks: [] });
}

export async function editPlan(work: Workspace, plan: Plan): Update {
  return savePlanned(work, replan(work.state.recent, plan, work.nowMs));
}

export async function endNight({ state, storage, nowMs }: Workspace): Update {
  const active = activeLog(state.recent);
  refuseUnless(active && state.profile, 'no_longer_there');
  const ended = finishNight(state.recent, active, state.profile, nowMs);
  await storage.save({ nights: [ended.night] });
  return { ...reflect(state, [ended]), undoable: null };
}

export async function endStaleNight(work: Workspace): Update {
  const active = activeLog(work.state.recent);
  return active && isStale(active.night, work.nowMs) ? endNight(work) : {};
}

export async function dismissNotice({ state, storage }: Workspace, noticed: EndedNight): Update {
  const log = findLog(await loadAround(storage, noticed), noticed.id);
  refuseUnless(isEnded(log), 'no_longer_there');
  const night: EndedNight = { ...log.night, autoEndNotice: 'dismissed' };
  await storage.save({ nights: [night] });
  return reflect(state, [{ ...log, night }]);
}

export async function deleteNight({ state, storage }: Workspace, doomed: EndedNight): Update {
  const others = (await loadAround(storage, doomed)).filter(({ night }) => night.id !== doomed.id);
  const corrected = correctedPeaks(others, doomed.startAt);
  const next = reflect(state, corrected, doomed.id);
  if (state.recent.at(-1)?.night.id === doomed.id) {
    next.recent = await loadUpTo(storage, doomed.startAt);
  }
  await storage.remove({ nights: [doomed.id] }, { nights: corrected.map(({ night }) => night) });
  return { ...next, undoable: null };
}
