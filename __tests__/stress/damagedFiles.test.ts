import { createRandom } from '../helpers/random';
import { at, DAY, MINUTE, PINT } from '../helpers/samples';
import { createSqlFile } from '../helpers/sqlFile';
import { createWorld } from '../helpers/world';

const PAGE = 4096;
const ROUNDS = Number(process.env.ROUNDS ?? 4);

/** Months of nights, the last of which still counts tonight. */
async function soundWorld() {
  const world = await createWorld();
  for (const daysAgo of [...Array.from({ length: 30 }, (_, index) => 90 - 3 * index), 0.5, 0]) {
    const startMs = at('20:00') - daysAgo * DAY;
    await world.setClock(startMs);
    await world.plan();
    const times = Array.from({ length: 6 }, (_, index) => startMs + index * 20 * MINUTE);
    await world.drinkAt(times, { ...PINT, name: 'Telltale', remember: true });
    if (daysAgo > 0) await world.end();
  }
  return world;
}

/** What a failing disk does to a page. Bytes 3 and 4 of one count its rows. */
const DAMAGE = {
  zeroed: (page) => page.fill(0),
  'half written': (page, random) => page.fill(0, random.between(1, 7) * 512),
  'a sector of noise': (page, random) => {
    const sector = page.subarray(random.between(0, 7) * 512).subarray(0, 512);
    sector.set(sector.map(() => random.between(0, 255)));
  },
  'rows dropped': (page, random) => (page[4] = random.between(0, Math.max(0, page[4] - 1))),
  'another page in its place': (page, random, file) =>
    page.set(file.slice(random.between(1, file.length / PAGE - 1) * PAGE).subarray(0, PAGE)),
};

test.each(Object.keys(DAMAGE))(
  'any page %s: no signal misses a drink, and Delete all data works',
  async (kind) => {
    const random = createRandom(Number(process.env.SEED ?? 1));
    const sound = await soundWorld();
    const soundBytes = sound.file.bytes();
    const phases = new Set();

    for (let round = 0; round < (kind === 'zeroed' ? 1 : ROUNDS); round++) {
      for (let offset = 0; offset < soundBytes.length; offset += PAGE) {
        const bytes = soundBytes.slice();
        DAMAGE[kind](bytes.subarray(offset, offset + PAGE), random, soundBytes);
        const world = await createWorld({ bytes, clockMs: sound.clockMs });
        const { phase, active } = world.state;
        phases.add(phase);

        if (phase === 'ready') {
          const shown = { round, offset, guidance: active && world.guidance };
          expect(shown).toEqual({ round, offset, guidance: sound.guidance });
        } else {
          const untouched = await createSqlFile(bytes);
          expect(Buffer.from(world.file.bytes()).equals(untouched.bytes())).toBe(true);
          untouched.dispose();
        }

        expect(await world.actions.deleteAllData()).toEqual({ ok: true });
        expect(world.state).toMatchObject({ phase: 'ready', profile: null });
        expect(Buffer.from(world.file.bytes()).includes('Telltale')).toBe(false);
        world.file.dispose();
      }
    }
    expect([...phases]).toEqual(expect.arrayContaining(['ready', 'unreadable']));
  },
  ROUNDS * 30_000,
);
