import type { DrinkTask } from '@/components/drinks/DrinkFlow';

/** All that can open over Tonight. Only one is open at a time. */
export type TonightOverlay = 'new-plan' | 'edit-plan' | 'explainer' | 'end-night' | DrinkTask;

export interface OpensOverlay {
  onOpen: (overlay: TonightOverlay) => void;
}
