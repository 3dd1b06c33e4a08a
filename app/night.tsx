import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NightDetail } from '@/components/history/NightDetail';
import { useAppState } from '@/hooks/useAppState';
import { isEnded } from '@/lib/night/logs';
import type { ScreenProps } from './routes';

export function NightScreen({ navigation }: ScreenProps<'Night'>): ReactNode {
  const opened = useAppState((state) => state.opened);
  const log = opened.at(-1);
  // Tab screens stay mounted. This one starts afresh for each night.
  const focused = useIsFocused();
  return (
    focused && isEnded(log) && <NightDetail logs={opened} log={log} onBack={navigation.goBack} />
  );
}
