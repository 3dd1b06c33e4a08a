import { PLAN } from '@/constants/wording/plan';
import { QUIET, SIGNAL, SIGNALS } from '@/constants/wording/tonight';
import { formatAmount } from '@/lib/format/numbers';
import type { Format } from '@/lib/format/userFormat';
import { awaitedFitMs } from '@/lib/night/advice';
import { lastEntryMs } from '@/lib/night/span';
import type { SignalColor } from '@/types/theme';
import type { Tonight } from './TonightForecast';

export function colorOf({ estimate: { guidance }, quiet }: Tonight): SignalColor {
  if (guidance.state === 'fits') return quiet ? 'neutral' : 'green';
  return guidance.state === 'wait' ? 'amber' : 'red';
}

function sinceWhen(tonight: Tonight, format: Format): string {
  const when = format.dayAndTime(lastEntryMs([tonight]));
  return tonight.drinks.length > 0 ? QUIET.lastDrink(when) : QUIET.noDrinkSince(when);
}

/** Green is for a standard drink, and the user's own may be larger. */
function ownDrinkWarning({ repeat, estimate }: Tonight, format: Format): string | null {
  if (estimate.reason !== 'fits' || !repeat?.wait) return null;
  const { serving, wait } = repeat;
  return wait === 'none'
    ? SIGNAL.anotherNever(serving.name)
    : SIGNAL.anotherWaits(serving.name, format.timeFrom(estimate.nowMs, wait));
}

export function wordsOf(tonight: Tonight, format: Format): { headline: string; details: string } {
  const { input, estimate, quiet } = tonight;
  if (colorOf(tonight) === 'neutral') {
    return { headline: QUIET.headline, details: sinceWhen(tonight, format) };
  }
  const time = (ms: number | null): string | null =>
    ms === null ? null : format.timeFrom(estimate.nowMs, ms);
  const [headline, reason] = SIGNALS[estimate.reason]({
    standardDrink: formatAmount(input.standardDrinkGrams, 'g'),
    nextFit: time(awaitedFitMs(estimate)),
    end: time(input.plannedEndMs),
  });
  const further = quiet ? sinceWhen(tonight, format) : ownDrinkWarning(tonight, format);
  return { headline, details: further ? `${reason}\n${further}` : reason };
}

export function describeEnd({ input, estimate }: Tonight, format: Format): string {
  if (input.plannedEndMs === null) return PLAN.openEnded;
  const time = format.timeFrom(estimate.nowMs, input.plannedEndMs);
  return estimate.endPassed ? SIGNAL.endPassed(time) : SIGNAL.ends(time);
}
