import { useRef, useState } from 'react';
import { FAILURES } from '@/constants/wording/common';
import { haptics } from '@/lib/device/haptics';
import type { Outcome } from '@/types/outcome';

interface Saver {
  /** Runs one store action. A second call before the first has finished is dropped. */
  save: (action: () => Promise<Outcome>, onSaved?: () => void) => Promise<void>;
  /** Why the last attempt failed, in words. */
  problem: string | undefined;
}

export function useSave(): Saver {
  const saving = useRef(false);
  const [problem, setProblem] = useState<string>();

  async function save(action: () => Promise<Outcome>, onSaved?: () => void): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    setProblem(undefined);
    const failure = await action();
    saving.current = false;
    if (failure) {
      haptics.failed();
      setProblem(FAILURES[failure]);
    } else {
      haptics.saved();
      onSaved?.();
    }
  }

  return { save, problem };
}
