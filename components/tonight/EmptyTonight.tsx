import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll, ScreenTitle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TABS } from '@/constants/wording/common';
import { TONIGHT } from '@/constants/wording/tonight';
import { useLogs, useNowMs, useProfile } from '@/hooks/useAppState';
import { morningAfter } from '@/lib/night/ending';
import { Dock } from './Dock';
import { LastNightCard } from './LastNightCard';
import { Notices, useClockCheck } from './Notices';
import type { OpensOverlay } from './overlay';

interface Props extends OpensOverlay {
  onShowNight: (nightId: string) => void;
}

export function EmptyTonight({ onOpen, onShowNight }: Props): ReactElement {
  const last = morningAfter(useLogs(), useProfile(), useNowMs());
  const canEstimate = useClockCheck() !== 'beyond_repair';
  return (
    <>
      <ScreenScroll>
        <ScreenTitle icon="nightlight" title={TABS.Tonight} />
        <Notices />
        {last && canEstimate ? (
          <>
            <Text variant="strong" tone="onGroundFaint">
              {TONIGHT.emptyTitle}
            </Text>
            <LastNightCard {...last} {...{ onOpen, onShowNight }} />
          </>
        ) : (
          <EmptyState icon="nightlight" title={TONIGHT.emptyTitle} message={TONIGHT.emptyMessage} />
        )}
      </ScreenScroll>
      <Dock>
        <Button
          look="ground"
          label={TONIGHT.planNight}
          testID="plan-open"
          onPress={() => onOpen('new-plan')}
        />
      </Dock>
    </>
  );
}
