import type { IconName } from '@/components/ui/Icon';
import { HISTORY } from '@/constants/wording/history';
import { keptMaximum } from '@/lib/night/ending';
import type { EndedNight } from '@/types/records';
import type { ColorName } from '@/types/theme';

/** A kept maximum is a plain fact, so it gets no green. */
export function verdictOf(night: EndedNight): { text: string; icon: IconName; tone: ColorName } {
  const raised = night.maxRaisedAt ? ` ${HISTORY.raisedMark}` : '';
  return keptMaximum(night)
    ? { text: HISTORY.kept + raised, icon: 'check', tone: 'accent' }
    : { text: HISTORY.exceeded + raised, icon: 'warning', tone: 'danger' };
}
