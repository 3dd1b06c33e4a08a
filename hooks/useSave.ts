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

/** A failure is forgotten once `subject` changes, so that it cannot be read as a later save's. */
export function useSave(subject?: unknown): Saver {
  const saving = useRef(false);
  const [problem, setProblem] = useState<{ text: string; subject: unknown }>();

  async function save(action: () => Promise<Outcome>, onSaved?: () => void): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    setProblem(undefined);
    const failure = await action();
    saving.current = false;
    if (failure) {
      haptics.failed();
      setProblem({ text: FAILURES[failure], subject });
    } else {
      haptics.saved();
      onSaved?.();
    }
  }

  return { save, problem: problem?.subject === subject ? problem?.text : undefined };
}
