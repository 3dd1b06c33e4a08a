import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { NightDetail } from '@/components/history/NightDetail';
import { useAppState, useLogs } from '@/hooks/useAppState';
import { findLog, isEnded } from '@/lib/night/logs';
import type { ScreenProps } from './routes';

export function NightScreen(props: ScreenProps<'Night'>): ReactNode {
  // Tab screens stay mounted. This one starts afresh for each night.
  return useIsFocused() && <OpenedNight {...props} />;
}

function OpenedNight({ navigation, route }: ScreenProps<'Night'>): ReactNode {
  const nightId = useAppState(({ openedNightId }) => openedNightId) ?? '';
  const logs = useLogs(nightId);
  const log = findLog(logs, nightId);
  const status = log?.night.status;

  // The night has been deleted or resumed.
  useEffect(() => {
    if (status !== 'ended') navigation.goBack();
    if (status === 'active') navigation.navigate('Tonight');
  }, [status, navigation]);

  return (
    isEnded(log) && (
      <NightDetail
        {...{ logs, log }}
        opensEditing={Boolean(route.params?.editing)}
        onBack={navigation.goBack}
      />
    )
  );
}
