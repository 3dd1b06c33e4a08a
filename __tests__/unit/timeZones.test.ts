import * as fc from 'fast-check';
import { historyItems } from '@/components/history/historyItems';
import { formatClockTime, formatDate, formatTime } from '@/lib/format/times';
import { ceilToLocalHour, clockTimeOf, dayOf, instantOn, repeatOf } from '@/lib/time/localTime';
import { latestOccurrence, nextOccurrence } from '@/lib/time/occurrences';
import { HOUR, MINUTE } from '../helpers/samples';
import { createWorld } from '../helpers/world';

/** Each with a moment to test around: a daylight-saving change, where the zone has one. */
const ZONES = [
  ['UTC', '2027-01-09T00:00Z'],
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['Asia/Kolkata', '2027-01-08T18:30Z'],
  ['Asia/Kathmandu', '2027-01-08T18:15Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['Pacific/Kiritimati', '2027-01-08T10:00Z'],
];

describe.each(ZONES)('in %s around %s', (zone, moment) => {
  const momentMs = Date.parse(moment);

  test('a clock time means its nearest occurrence, as a walk minute by minute finds it', () => {
    const clock = new Intl.DateTimeFormat('en-GB', { timeZone: zone, timeStyle: 'short' });
    const minutes = Array.from({ length: 6000 }, (_, index) => momentMs + (index - 3000) * MINUTE);
    const readings = minutes.map((ms) => clock.format(ms));
    const time = fc.record({ hours: fc.oneof(fc.nat(23), fc.nat(3)), minutes: fc.nat(59) });

    const property = fc.property(time, fc.integer({ min: 2900, max: 3100 }), (picked, now) => {
      const text = [picked.hours, picked.minutes]
        .map((part) => String(part).padStart(2, '0'))
        .join(':');
      expect(nextOccurrence(picked, minutes[now] + 40_000, zone)).toBe(
        minutes[readings.indexOf(text, now + 1)],
      );
      expect(latestOccurrence(picked, minutes[now] + 40_000, zone)).toBe(
        minutes[readings.lastIndexOf(text, now)],
      );
      expect(formatClockTime(minutes[now], { zone, clock24: true })).toBe(readings[now]);
    });
    fc.assert(property, { seed: 19, numRuns: 200 });
    expect(clock.format(ceilToLocalHour(momentMs + 3 * HOUR + 1, zone))).toMatch(/:00$/);
  });

  test('a reading that occurs twice is marked, and a date and time lead back to their moment', () => {
    const full = new Intl.DateTimeFormat('en-GB', {
      timeZone: zone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const moments = Array.from({ length: 100 }, (_, index) => momentMs + (index - 50) * 5 * MINUTE);
    for (const ms of moments) {
      const twin = moments.find((other) => other !== ms && full.format(other) === full.format(ms));
      expect(repeatOf(ms, zone)).toBe(twin ? (twin > ms ? 'first' : 'second') : null);
      expect([ms, twin]).toContain(instantOn(dayOf(ms, zone), clockTimeOf(ms, zone), zone));
    }
  });

  test('the wait is 110 real minutes, and the night lasts 24 real hours', async () => {
    const world = await createWorld();
    const startMs = momentMs - HOUR;
    await world.setClock(startMs);
    await world.plan();
    await world.drink(2);
    await world.setClock(startMs + 109 * MINUTE);
    expect(world.forecast.estimate.guidance.state).toBe('wait');
    await world.setClock(startMs + 110 * MINUTE);
    expect(world.forecast.estimate.guidance.state).toBe('fits');
    await world.setClock(startMs + 24 * HOUR - MINUTE);
    expect(world.night.status).toBe('active');
    await world.setClock(startMs + 24 * HOUR);
    expect(world.night.status).toBe('ended');
  });
});

test('times read in the zone that is named, whichever zone Date is in', () => {
  const read = (zone) => formatTime(Date.parse('2027-01-08T21:50Z'), { zone, clock24: false });
  expect(['Europe/London', 'Asia/Kolkata'].map(read)).toEqual(['9:50\u00a0PM', '3:20\u00a0AM']);
});

test('a clock set forward and back again gives the first answer again', async () => {
  const world = await createWorld();
  await world.plan();
  await world.drink(2);
  const states = [];
  for (const clock of ['20:30', '23:00', '20:31', '10:00']) {
    await world.setClock(clock);
    states.push(world.forecast.estimate.guidance.state);
  }
  expect(states).toEqual(['wait', 'fits', 'wait', 'wait']);
});

test('a night is dated, and counted in a month, by its local start', async () => {
  const zone = 'America/New_York';
  const world = await createWorld();
  await world.pastNight(Date.parse('2027-01-20T03:00Z'), 1);
  await world.pastNight(Date.parse('2027-02-01T03:00Z'), 3);
  await world.pastNight(Date.parse('2027-02-02T03:00Z'), 1);
  const rows = historyItems(world.state.history, zone);
  expect(
    rows.map(
      ({ night, month }) =>
        `${formatDate(Date.parse(night.startAt), 'day', zone)} ${month.kept}/${month.nights}`,
    ),
  ).toEqual(['Mon 1 Feb 1/1', 'Sun 31 Jan 1/2', 'Tue 19 Jan 1/2']);
});
