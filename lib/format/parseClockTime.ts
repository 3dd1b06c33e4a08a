import type { ClockTime } from './instants';
import { plainText, type Parsed } from './typedText';

export type ClockTimeProblem = 'empty' | 'not_a_time' | 'no_such_time' | 'am_or_pm';

const TIME = /^(\d{1,2})(?:(?: ?[:.,h] ?| )?(\d\d))? ?(?:h|([ap])\.? ?(?:m\.?)?)?$/;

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
