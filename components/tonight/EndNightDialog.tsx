import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { TONIGHT } from '@/constants/wording/tonight';
import { useActions } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';

export function EndNightDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { endNight } = useActions();
  const { save, problem } = useSave();
  return (
    <Dialog
      title={TONIGHT.endTitle}
      message={TONIGHT.endMessage}
      confirmLabel={TONIGHT.endNight}
      problem={problem}
      onConfirm={() => save(endNight)}
      onCancel={onClose}
    />
  );
}
