import type { IconName } from '@/components/ui/Icon';
import { HISTORY } from '@/constants/wording/history';
import type { Format } from '@/lib/format/userFormat';
import { keptMaximum } from '@/lib/night/verdict';
import type { EndedNight } from '@/types/records';
import type { ColorName } from '@/types/theme';

interface VerdictLook {
  text: string;
  icon: IconName;
  tone: ColorName;
}

/** A kept maximum is a plain fact, so it gets no green. */
export function describeVerdict(night: EndedNight, format: Format): VerdictLook {
  const max =
    format.bac(night.judgedMaxBacPct) + (night.maxRaisedAt ? ` ${HISTORY.raisedMark}` : '');
  return keptMaximum(night)
    ? { text: `${HISTORY.kept} ${max}`, icon: 'check', tone: 'accent' }
    : { text: `${HISTORY.exceeded} ${max}`, icon: 'warning', tone: 'danger' };
}

export function describePeak(night: EndedNight, format: Format): string {
  const name = night.peakCarriedIn ? HISTORY.carriedIn : HISTORY.peak;
  return `${name} ${format.bac(night.peakBacPct, night.judgedMaxBacPct)}`;
}
