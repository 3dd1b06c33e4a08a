import { toIso } from '@/lib/format/instants';
import { checkRanges, refuseUnless } from '@/lib/night/refusal';
import type { Preferences, Profile } from '@/types/records';
import { NO_DATA } from './state';
import type { Update, Workspace } from './workspace';

async function saveProfile({ storage }: Workspace, profile: Profile): Update {
  checkRanges(profile);
  await storage.save({ profile });
  return { profile };
}

export async function createProfile(work: Workspace, preferences: Preferences): Update {
  const createdAt = toIso(work.nowMs);
  const stamps = { ageConfirmedAt: createdAt, createdAt, updatedAt: createdAt };
  return saveProfile(work, { ...preferences, ...stamps, id: work.newId() });
}

export async function updateProfile(work: Workspace, changes: Partial<Preferences>): Update {
  refuseUnless(work.state.profile, 'no_longer_there');
  return saveProfile(work, { ...work.state.profile, ...changes, updatedAt: toIso(work.nowMs) });
}

export async function deleteAllData({ state, storage }: Workspace): Update {
  await (state.phase === 'ready' ? storage.wipe() : storage.discard());
  return { ...NO_DATA, phase: 'ready' };
}
