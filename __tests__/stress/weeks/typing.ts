import { RANGES } from '@/constants/limits';
import { readAmount, switchUnit, typedAmount } from '@/lib/format/amount';

// Each of these gives the metric amount that the user meant, and the one that the app read.

const METRIC = {
  kg: 1,
  lb: 0.45359237,
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  floz: 29.5735295625,
  abv: 1,
};
const WRITTEN = { lb: ['lb', 'lbs'], floz: ['oz', 'fl oz'], abv: ['%'] };

function type(random, number, unit, buttons, range) {
  const digits = String(number).replace('.', random.pick(['.', ',']));
  const selected = random.pick(buttons);
  const written = digits + random.pick(['', ' ']) + random.pick(WRITTEN[unit] ?? [unit]);
  const ways = [typedAmount(written, selected)];
  if (buttons.includes(unit)) {
    ways.push(typedAmount(digits, unit), switchUnit(typedAmount(digits, selected), unit));
  }
  return { meant: number * METRIC[unit], read: readAmount(random.pick(ways), range).value };
}

export function typeWeight(random) {
  const typeIn = (number, unit) => type(random, number, unit, ['kg', 'lb', 'st'], RANGES.weightKg);
  if (random.chance(0.4)) return typeIn(random.between(500, 1100) / 10, 'kg');
  if (random.chance(0.6)) return typeIn(random.between(110, 240), 'lb');

  const [stones, pounds] = [random.between(8, 17), random.between(0, 13)];
  const amount = random.pick([
    typedAmount(`${stones} st ${pounds}`, 'kg'),
    { ...switchUnit(typedAmount(`${stones}`, 'lb'), 'st'), pounds: `${pounds}` },
  ]);
  return {
    meant: (stones * 14 + pounds) * METRIC.lb,
    read: readAmount(amount, RANGES.weightKg).value,
  };
}

export function typeVolume(random) {
  const [number, unit] = random.pick([
    [random.between(100, 660), 'ml'],
    [random.between(10, 66), 'cl'],
    [random.between(2, 10) / 2, 'dl'],
    [random.between(1, 6) / 10, 'l'],
    [random.between(8, 40) / 2, 'floz'],
  ]);
  return type(random, number, unit, ['ml', 'cl', 'floz'], RANGES.volumeMl);
}

export function typeStrength(random) {
  return type(random, random.between(25, 130) / 10, 'abv', ['abv'], RANGES.abvPct);
}
