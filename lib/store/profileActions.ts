import { checkRanges } from '@/lib/night/refusal';
import { toIso } from '@/lib/time/instants';
import type { Preferences, Profile } from '@/types/records';
import type { ActionContext, Change } from './action';

export function firstProfile(preferences: Preferences, id: string, nowMs: number): Change {
  checkRanges(preferences);
  const createdAt = toIso(nowMs);
  const stamps = { ageConfirmedAt: createdAt, createdAt, updatedAt: createdAt };
  return { before: {}, after: { profile: { ...preferences, ...stamps, id } } };
}

/** The very same profile if nothing in it differs. */
export function profileWith(
  { profile, nowMs }: ActionContext,
  changes: Partial<Preferences>,
): Profile {
  checkRanges(changes);
  const fields = Object.keys(changes) as (keyof Preferences)[];
  return fields.every((field) => changes[field] === profile[field])
    ? profile
    : { ...profile, ...changes, updatedAt: toIso(nowMs) };
}

export function updateProfile(context: ActionContext, changes: Partial<Preferences>): Change {
  return {
    before: { profile: context.profile },
    after: { profile: profileWith(context, changes) },
  };
}
