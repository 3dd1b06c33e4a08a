import { CARRY_REACH_MS } from '@/lib/night/carryOver';
import { startMsOf } from '@/lib/night/span';
import { correctedVerdicts } from '@/lib/night/verdict';
import type { Storage, Tables } from '@/lib/storage/types';
import type { Drink, Night } from '@/types/records';
import type { Change, Snapshot } from './action';
import { loadWithEarlier } from './nearbyNights';

/** How far a write reached: nothing differed, no ended night did, or one did. */
export type Reach = 'nothing' | 'current' | 'past';

const nightsIn = ({ logs = [] }: Snapshot): Night[] => logs.map(({ night }) => night);
const drinksIn = ({ logs = [] }: Snapshot): Drink[] => logs.flatMap(({ drinks }) => drinks);

/** The rules never change a record in place, so one that is the same object is unchanged. */
function differing<Row>(rows: readonly Row[] = [], others: readonly Row[] = []): Row[] {
  const same = new Set(others);
  return rows.filter((row) => !same.has(row));
}

function idsGone(before: { id: string }[] = [], after: { id: string }[] = []): string[] {
  const idOf = ({ id }: { id: string }): string => id;
  return differing(before.map(idOf), after.map(idOf));
}

/** Judges these nights again, and each later one that they carry into. */
async function correctVerdicts(tables: Tables, changed: readonly Night[]): Promise<void> {
  const starts = changed.map(startMsOf);
  const fromMs = Math.min(...starts);
  const logs = await loadWithEarlier(tables, fromMs, Math.max(...starts) + CARRY_REACH_MS);
  await tables.save({ nights: correctedVerdicts(logs, fromMs) });
}

/** Stores what differs, and the verdicts that follow from it, in one transaction. */
export async function write(storage: Storage, { before, after }: Change): Promise<Reach> {
  const nightsGone = idsGone(nightsIn(before), nightsIn(after));
  const drinksStaying = drinksIn(before).filter(({ nightId }) => !nightsGone.includes(nightId));
  const gone = {
    nights: nightsGone,
    drinks: idsGone(drinksStaying, drinksIn(after)),
    presets: idsGone(before.presets, after.presets),
  };
  const saved = {
    nights: differing(nightsIn(after), nightsIn(before)),
    drinks: differing(drinksIn(after), drinksIn(before)),
    presets: differing(after.presets, before.presets),
  };
  const profile = after.profile === before.profile ? undefined : after.profile;
  const lists = [...Object.values(gone), ...Object.values(saved)];
  if (!profile && lists.every(({ length }) => length === 0)) return 'nothing';

  const touched = [...saved.nights, ...differing(nightsIn(before), nightsIn(after))];
  const ended = touched.filter(({ status }) => status === 'ended');
  await storage.transaction(async (tables) => {
    await tables.remove(gone);
    await tables.save({ profile, ...saved });
    if (ended.length > 0) await correctVerdicts(tables, ended);
  });
  return ended.length > 0 ? 'past' : 'current';
}
