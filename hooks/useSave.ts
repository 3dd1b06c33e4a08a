import { createContext, use, useEffect, useId, useRef } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { FAILURES } from '@/constants/wording/common';
import { haptics } from '@/lib/device/haptics';
import type { ActionResult, Failure } from '@/types/results';
import { afterFrame } from './useAfterFrame';
import { useTapShield } from './useTapShield';

/** There is one for the whole app, so that any later save clears it. */
interface LastFailure {
  failure: Failure | null;
  /** The `useSave` that should show it, or null if that had left the screen by then. */
  owner: string | null;
}

export function createFailureStore(): StoreApi<LastFailure> {
  return createStore<LastFailure>(() => ({ failure: null, owner: null }));
}

export const FailureContext = createContext(createFailureStore());

interface Saver {
  /**
   * Runs one store action behind the tap shield. A second call before the first has finished is
   * dropped, and `onSaved` is skipped if the component has gone.
   */
  save: (action: () => Promise<ActionResult>, onSaved?: () => void) => Promise<void>;
  /** Why the last attempt failed, in words. */
  problem: string | undefined;
}

export function useSave(): Saver {
  const failures = use(FailureContext);
  const shield = useTapShield();
  const id = useId();
  const status = useRef({ saving: false, mounted: true });
  const failure = useStore(failures, (last) => (last.owner === id ? last.failure : null));

  useEffect(() => {
    const { current } = status;
    current.mounted = true;
    return () => {
      current.mounted = false;
    };
  }, []);

  async function save(action: () => Promise<ActionResult>, onSaved?: () => void): Promise<void> {
    const { current } = status;
    if (current.saving) return;
    current.saving = true;
    failures.setState({ failure: null });
    // A sheet moves nothing until it is saved, and raising the shield holds up the write.
    if (!onSaved) shield.raise();
    const result = await action();
    // This is when things move.
    shield.raise();
    if (result.ok) haptics.saved();
    else {
      haptics.failed();
      failures.setState({ failure: result.failure, owner: current.mounted ? id : null });
    }

    if (result.ok && onSaved) {
      // The new signal is drawn first. Until the sheet goes, a second press is still dropped.
      afterFrame(() => {
        current.saving = false;
        if (current.mounted) onSaved();
      });
    } else current.saving = false;
  }

  return { save, problem: failure ? FAILURES[failure] : undefined };
}

/** A save that failed after its sheet was closed. Gives the way to dismiss it, if there is one. */
export function useUnseenFailure(): (() => void) | null {
  const failures = use(FailureContext);
  const unseen = useStore(failures, ({ failure, owner }) => failure === 'storage' && !owner);
  return unseen ? () => failures.setState({ failure: null }) : null;
}
