import { createRandom } from '../../helpers/random';
import { at, BEER, DAY, HOUR, MINUTE, PINT, SHOT } from '../../helpers/samples';
import { createWorld } from '../../helpers/world';
import { floored } from './diary';
import { createUser } from './user';

const WEEKS = Number(process.env.WEEKS ?? 40);
const FIRST_SEED = Number(process.env.SEED ?? 1);

async function liveAWeek(world, user, { between, chance, pick }) {
  const { diary } = user;
  const wait = (most) => user.setClock(world.clockMs + between(0, most * 60) * 1000);
  const waitUntil = (ms) => user.setClock(Math.max(world.clockMs, ms));
  const anyMaximum = () => between(6, 20) / 200;
  const clockAgrees = () => diary.aheadByMs(world.clockMs) === 0;
  const mayUndo = () => chance(0.15) && user.undo();
  const canResume = () => !diary.tonight && world.clockMs < diary.nights.at(-1)?.startMs + DAY;

  async function drinkByAWrongClock() {
    const offMs = pick([between(5, 600) * MINUTE, -between(5, 180) * MINUTE, 365 * DAY]);
    await user.setClock(world.clockMs + offMs);
    await user.log(BEER);
    if (chance(0.5)) await user.undo();
    await wait(20);
    await user.setClock(world.clockMs - offMs);
    if (canResume()) await user.resume();
    if (chance(0.3)) await user.restart();
    if (chance(0.3)) await user.log(SHOT);
    const noticed = diary.aheadByMs(world.clockMs) > 2 * MINUTE;
    if (noticed && (offMs > DAY || chance(0.5))) await user.repairClock();
  }

  async function haveOne(heavy) {
    const { tonight } = diary;
    const nowMs = floored(world.clockMs);
    if (tonight?.drinks.length > 0 && chance(0.25)) await user.repeat();
    else if (heavy) await user.log(PINT);
    else if (!clockAgrees()) await user.log();
    else if (tonight && chance(0.15)) {
      await user.logAtTypedTime(Math.max(tonight.startMs, nowMs - between(0, 240) * MINUTE));
    } else await user.log(pick([BEER, SHOT, null, null]), pick([0, 0, 0, 30, 120, 180]) * MINUTE);
    await mayUndo();
  }

  async function correct(night) {
    const drink = pick(night.drinks);
    if (!drink) return;
    await pick([user.retype, user.retype, user.deleteDrink])(night, drink);
    await mayUndo();
  }

  async function goOut(heavy) {
    if (!diary.tonight) {
      const endMs = chance(0.3) ? floored(world.clockMs) + between(1, 8) * HOUR : null;
      await user.plan(anyMaximum(), pick([0, 0, HOUR, 3 * HOUR]), endMs);
    } else if (chance(0.2)) await user.sayStillOut();
    else {
      await user.log(BEER, 0, 'new_night');
      await mayUndo();
    }

    for (let round = heavy ? between(8, 11) : between(0, 5); round > 0; round--) {
      await haveOne(heavy);
      if (chance(0.1)) await correct(diary.nights.at(-1));
      if (chance(0.08) && clockAgrees()) await drinkByAWrongClock();
      if (chance(0.08) && diary.tonight) await user.changeMaximum(anyMaximum());
      if (chance(0.08)) await user.restart();
      await wait(heavy ? 70 : 130);
    }
    if (diary.tonight && chance(0.6)) await user.end();
    if (canResume() && chance(0.15)) await user.resume();
  }

  async function lookBack() {
    const ended = pick(diary.nights.filter(({ active }) => !active));
    if (ended && chance(0.15)) await correct(ended);
    if (chance(0.08)) await user.typeProfile();
    if (ended && chance(0.12)) await pick([user.applyProfile, user.deleteNight])(ended);
    if (diary.nights.length > 0 && chance(0.25)) await user.addForgotten(diary.nights.at(-1));
    if (chance(0.15) && clockAgrees()) {
      await user.addPastNight(floored(world.clockMs) - between(8, 60) * HOUR);
    }
  }

  await user.typeProfile();
  const heavyDays = pick([[], [], [2], [1, 2], [3, 4]]);
  for (let day = 0; day < 7; day++) {
    const heavy = heavyDays.includes(day);
    await waitUntil(at('16:00') + day * DAY + between(0, 6 * 3600) * 1000);
    if (heavy || chance(0.65)) await goOut(heavy);
    await waitUntil(at('31:00') + day * DAY + between(0, 4 * 3600) * 1000);
    await lookBack();
  }
}

test(
  `through ${WEEKS} weeks, every signal is that of what the user meant`,
  async () => {
    const tally = {};
    let deeds;
    for (let seed = FIRST_SEED; seed < FIRST_SEED + WEEKS; seed++) {
      const random = createRandom(Math.imul(seed, 0x9e3779b1) >>> 0);
      const world = await createWorld({ profile: null, clockMs: at('12:00') });
      const { diary, ...rest } = createUser(world, random, tally);
      deeds = Object.keys(rest);
      await liveAWeek(world, { diary, ...rest }, random).catch((error) => {
        throw new Error(`Replay with SEED=${seed} WEEKS=1`, { cause: error });
      });
      world.file.dispose();
    }
    const states = ['fits', 'wait', 'none_before_end', 'above_max', 'no night'];
    expect(Object.keys(tally)).toEqual(expect.arrayContaining([...deeds, ...states]));
    if (process.env.WEEKS) console.table(tally);
  },
  WEEKS * 5000,
);
