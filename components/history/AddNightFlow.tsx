import { useState, type ReactElement } from 'react';
import { createDraftKeeper } from '@/components/drinks/drafts';
import { DrinkFlow } from '@/components/drinks/DrinkFlow';
import { PastNightSheet } from '@/components/plan/PastNightSheet';
import { OverlayHost } from '@/components/ui/Overlay';
import { PAST_NIGHT } from '@/constants/wording/plan';
import { useAppState } from '@/hooks/useAppState';

interface Props {
  /** Says where the night is to be seen, if it came to one. */
  onClose: (shownOn?: 'Tonight' | 'Night') => void;
}

/** A past night's date, start and maximum, and then its first drink. */
export function AddNightFlow({ onClose }: Props): ReactElement {
  const [drafts] = useState(createDraftKeeper);
  const [startMs, setStartMs] = useState<number>();
  const nightId = useAppState(({ openedNightId }) => openedNightId);
  const isTonight = useAppState(({ active }) => active?.night.id === nightId);
  return (
    <OverlayHost label={PAST_NIGHT.title}>
      {startMs !== undefined && nightId ? (
        <DrinkFlow
          task={{ nightId, occasion: 'forgotten', when: { atMs: startMs } }}
          drafts={drafts}
          onClose={() => onClose(isTonight ? 'Tonight' : 'Night')}
        />
      ) : (
        <PastNightSheet onReady={setStartMs} onClose={() => onClose()} />
      )}
    </OverlayHost>
  );
}
