import type { ClockTime } from '@/lib/time/localTime';
import { plainText, type Parsed } from './typedText';

export type ClockTimeProblem = 'empty' | 'not_a_time' | 'no_such_time' | 'am_or_pm';

const TIME = /^(\d{1,2})(?:(?: ?[:.,h] ?| )?(\d\d))? ?(?:h|([ap])\.? ?(?:m\.?)?)?$/;
// A leading zero, "am", "pm", the "h" of 9h30, or the very form that a 24-hour clock shows.
const HALF_OF_DAY_IS_PLAIN = /^0|[aph]|^\d\d:\d\d$/;

/** Reads "23:50", "2350", "23.50", "23h50", "23" or "11:50 pm". */
export function parseClockTime(
  text: string,
  clock24: boolean,
): Parsed<ClockTime, ClockTimeProblem> {
  const plain = plainText(text);
  if (plain === '') return { problem: 'empty' };
  const match = TIME.exec(plain);
  if (!match) return { problem: 'not_a_time' };

  const [, hoursText, minutesText = '0', half] = match;
  const hours = Number(hoursText);
  const minutes = Number(minutesText);
  const onDial = hours >= 1 && hours <= 12;
  const onDay = hours < 24 || (hours === 24 && minutes === 0);
  if (minutes > 59 || !(half ? onDial : onDay)) return { problem: 'no_such_time' };

  if (half) return { value: { hours: (hours % 12) + (half === 'p' ? 12 : 0), minutes } };
  if (!clock24 && onDial) return { problem: 'am_or_pm' };
  return { value: { hours: hours % 24, minutes } };
}

/** What a field takes a clock time to mean. */
export interface TimeMeaning {
  resolve: (time: ClockTime) => number;
  allows: (ms: number) => boolean;
  /** The moment that the user is thinking from. */
  nearMs: number;
}

/**
 * People write 9.30 for 21:30 even on a 24-hour clock. Where that reading is the nearer one, it is
 * taken if the literal one is impossible, and asked about otherwise.
 */
export function readTypedTime(
  text: string,
  clock24: boolean,
  { resolve, allows, nearMs }: TimeMeaning,
): Parsed<number, ClockTimeProblem> {
  const { value: time, problem } = parseClockTime(text, clock24);
  if (problem) return { problem };
  const literalMs = resolve(time);
  if (time.hours < 1 || time.hours > 12 || HALF_OF_DAY_IS_PLAIN.test(plainText(text))) {
    return { value: literalMs };
  }

  const otherMs = resolve({ ...time, hours: (time.hours + 12) % 24 });
  if (Math.abs(literalMs - nearMs) <= Math.abs(otherMs - nearMs)) return { value: literalMs };
  return allows(literalMs) ? { problem: 'am_or_pm' } : { value: otherMs };
}
