import { useState, type ReactElement } from 'react';
import { PlanSheet } from '@/components/plan/PlanSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll, ScreenTitle } from '@/components/ui/Screen';
import { TABS } from '@/constants/wording/common';
import { TONIGHT } from '@/constants/wording/tonight';
import { useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { exceeds } from '@/lib/estimate';
import { carriedOverPct } from '@/lib/night/carryOver';
import type { NightLog } from '@/types/records';
import { Dock } from './Dock';
import { Notices } from './Notices';

export function EmptyTonight({ recent }: { recent: NightLog[] }): ReactElement {
  const format = useFormat();
  const leftPct = carriedOverPct(recent, useProfile(), useNowMs());
  const [planning, setPlanning] = useState(false);
  const message = exceeds(leftPct, 0)
    ? TONIGHT.leftFromLastNight(format.bac(leftPct, 0))
    : TONIGHT.emptyMessage;

  return (
    <>
      <ScreenScroll>
        <ScreenTitle icon="nightlight" title={TABS.Tonight} />
        <Notices />
        <EmptyState icon="nightlight" title={TONIGHT.emptyTitle} message={message} />
      </ScreenScroll>
      <Dock>
        <Button
          look="ground"
          label={TONIGHT.planNight}
          testID="plan-open"
          onPress={() => setPlanning(true)}
        />
      </Dock>
      {planning && <PlanSheet onClose={() => setPlanning(false)} />}
    </>
  );
}
