import { useState, type ReactNode } from 'react';
import { FailureCard } from '@/components/ui/FailureCard';
import { COMMON } from '@/constants/wording/common';
import { HISTORY } from '@/constants/wording/history';
import type { ActionResult } from '@/types/results';

type Read = [action: () => Promise<ActionResult>, onRead?: () => void];

/** Runs a read of past nights. If it fails, `failure` says so, and its Retry runs the same read. */
export function useHistoryRead(): { read: (...read: Read) => void; failure: ReactNode } {
  const [failed, setFailed] = useState<Read | null>(null);

  function read(...[action, onRead]: Read): void {
    void action().then(({ ok }) => {
      setFailed(ok ? null : [action, onRead]);
      if (ok) onRead?.();
    });
  }

  const failure = failed && (
    <FailureCard
      problem={HISTORY.loadFailed}
      label={COMMON.retry}
      testID="retry"
      onPress={() => read(...failed)}
    />
  );
  return { read, failure };
}
