import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/constants/time';
import { phoneZone } from '@/lib/device/locale';
import { useActions } from './useAppState';

/**
 * Ticks on opening, on foreground and as each minute turns, and gives the phone's time zone as of
 * the last tick. No timer runs in the background.
 */
export function useTick(): { zone: string } {
  const { tick } = useActions();
  const [zone, setZone] = useState(phoneZone);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function follow(status: string | null | undefined): void {
      clearTimeout(timer);
      if (status === 'background') return;
      void tick();
      setZone(phoneZone());
      timer = setTimeout(() => follow(status), MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [tick]);

  return { zone };
}
