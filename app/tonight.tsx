import type { ReactElement } from 'react';
import { ActiveTonight } from '@/components/tonight/ActiveTonight';
import { EmptyTonight } from '@/components/tonight/EmptyTonight';
import { Screen } from '@/components/ui/Screen';
import { useAppState } from '@/hooks/useAppState';
import { activeLog } from '@/lib/night/logs';

export function TonightScreen(): ReactElement {
  const recent = useAppState((state) => state.recent);
  const active = activeLog(recent);
  return (
    <Screen>
      {active ? <ActiveTonight recent={recent} log={active} /> : <EmptyTonight recent={recent} />}
    </Screen>
  );
}
