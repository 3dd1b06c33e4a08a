import { useState, type ReactElement } from 'react';
import { createDraftKeeper } from '@/components/drinks/drafts';
import { DrinkFlow } from '@/components/drinks/DrinkFlow';
import { useHistoryRead } from '@/components/history/useHistoryRead';
import { PlanSheet } from '@/components/plan/PlanSheet';
import { ExplainerSheet } from '@/components/safety/ExplainerSheet';
import { ActiveTonight } from '@/components/tonight/ActiveTonight';
import { EmptyTonight } from '@/components/tonight/EmptyTonight';
import { EndNightDialog } from '@/components/tonight/EndNightDialog';
import type { TonightOverlay } from '@/components/tonight/overlay';
import { Screen } from '@/components/ui/Screen';
import { useActions, useAppState } from '@/hooks/useAppState';
import type { ScreenProps } from './routes';

const OVERLAYS = {
  'new-plan': { Shown: PlanSheet, needsNight: false },
  'edit-plan': { Shown: PlanSheet, needsNight: true },
  explainer: { Shown: ExplainerSheet, needsNight: true },
  'end-night': { Shown: EndNightDialog, needsNight: true },
};

export function TonightScreen({ navigation }: ScreenProps<'Tonight'>): ReactElement {
  const { openNight } = useActions();
  const { read, failure } = useHistoryRead();
  const hasNight = useAppState(({ active }) => active !== null);
  const [drafts] = useState(createDraftKeeper);
  // Held above the night, so that a half-typed drink outlives it.
  const [overlay, setOverlay] = useState<TonightOverlay | null>(null);
  const close = (): void => setOverlay(null);

  const named = typeof overlay === 'string' ? OVERLAYS[overlay] : null;
  if (named && named.needsNight !== hasNight) setOverlay(null);

  function showNight(nightId: string): void {
    read(
      () => openNight(nightId),
      () => navigation.navigate('Night'),
    );
  }

  return (
    <>
      <Screen>
        {failure}
        {hasNight ? (
          <ActiveTonight onOpen={setOverlay} />
        ) : (
          <EmptyTonight onOpen={setOverlay} onShowNight={showNight} />
        )}
      </Screen>
      {named && <named.Shown onClose={close} />}
      {overlay && typeof overlay === 'object' && (
        <DrinkFlow task={overlay} drafts={drafts} onClose={close} />
      )}
    </>
  );
}
