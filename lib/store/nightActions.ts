import { checkClock, repairedTimes } from '@/lib/night/clock';
import { asActive, bodyOf, finishNight, resumableLog } from '@/lib/night/ending';
import { activeLog, isEnded } from '@/lib/night/logs';
import { makePastNight, type PastPlan } from '@/lib/night/pastNight';
import { beginNight, replan, type Plan } from '@/lib/night/plan';
import { refuseUnless } from '@/lib/night/refusal';
import { toIso } from '@/lib/time/instants';
import type { ActiveNight, EndedNight, Night, NightLog } from '@/types/records';
import { changeOfNight, type ActionContext, type Change } from './action';
import { loadWithEarlier, locate } from './nearbyNights';

function tonight({ logs }: ActionContext): NightLog<ActiveNight> {
  const active = activeLog(logs);
  refuseUnless(active, 'no_longer_there');
  return active;
}

async function pastNight(context: ActionContext, nightId: string): Promise<NightLog<EndedNight>> {
  const { log } = await locate(context, nightId);
  refuseUnless(isEnded(log), 'no_longer_there');
  return log;
}

function replaceNight({ nowMs }: ActionContext, log: NightLog, night: Night): Change {
  return changeOfNight(log, { ...log, night: { ...night, updatedAt: toIso(nowMs) } });
}

export function startNight({ logs, newId, nowMs }: ActionContext, plan: Plan): Change {
  return { before: {}, after: { logs: [beginNight(logs, plan, newId(), nowMs)] } };
}

export function editPlan(context: ActionContext, plan: Plan): Change {
  return changeOfNight(tonight(context), replan(context.logs, plan, context.nowMs));
}

export function confirmStillOut(context: ActionContext): Change {
  const log = tonight(context);
  return replaceNight(context, log, { ...log.night, confirmedAt: toIso(context.nowMs) });
}

export function endNight(context: ActionContext): Change {
  const log = tonight(context);
  return changeOfNight(log, finishNight(log, context.profile, context.nowMs));
}

export function resumeNight(context: ActionContext): Change {
  const log = resumableLog(context.logs, context.nowMs);
  refuseUnless(log, 'no_longer_there');
  return replaceNight(context, log, asActive(log.night));
}

export function repairClock({ logs, nowMs }: ActionContext): Change {
  refuseUnless(checkClock(logs, nowMs) === 'repairable', 'no_longer_there');
  return { before: { logs }, after: { logs: repairedTimes(logs, nowMs) } };
}

export async function addPastNight(context: ActionContext, plan: PastPlan): Promise<Change> {
  const { reader, profile, newId, nowMs } = context;
  const logs = await loadWithEarlier(reader, plan.startMs);
  const log = makePastNight(logs, plan, profile, newId(), nowMs);
  return { before: {}, after: { logs: [log] }, opensNightId: log.night.id };
}

export async function applyCurrentProfile(
  context: ActionContext,
  nightId: string,
): Promise<Change> {
  const log = await pastNight(context, nightId);
  return replaceNight(context, log, { ...log.night, ...bodyOf(context.profile) });
}

export async function dismissNotice(context: ActionContext, nightId: string): Promise<Change> {
  const log = await pastNight(context, nightId);
  return replaceNight(context, log, { ...log.night, autoEndNotice: 'dismissed' });
}

export async function deleteNight(context: ActionContext, nightId: string): Promise<Change> {
  return { before: { logs: [await pastNight(context, nightId)] }, after: {} };
}
