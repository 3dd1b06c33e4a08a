import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/constants/time';
import { useActions } from './useAppState';

/** Ticks on opening, on foreground and as each minute turns. No timer runs in the background. */
export function useTick(): void {
  const { tick } = useActions();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function follow(status: string | null | undefined): void {
      clearTimeout(timer);
      if (status === 'background') return;
      void tick();
      timer = setTimeout(() => follow(status), MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [tick]);
}
