import type { ReactNode } from 'react';
import { FailureCard } from '@/components/ui/FailureCard';
import { COMMON } from '@/constants/wording/common';
import { useUnseenFailure } from '@/hooks/useSave';

/** A drink that failed to save after its sheet was closed would otherwise just be missing. */
export function UnseenFailure(): ReactNode {
  const dismiss = useUnseenFailure();
  return (
    dismiss && (
      <FailureCard
        problem={COMMON.notSaved}
        label={COMMON.dismiss}
        testID="failure-dismiss"
        onPress={dismiss}
      />
    )
  );
}
