import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Note } from '@/components/ui/Note';
import { HISTORY } from '@/constants/wording/history';
import { PROFILE } from '@/constants/wording/profile';
import { SETTINGS } from '@/constants/wording/settings';
import { useActions, useLogs, useNowMs, useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { countsNow } from '@/lib/night/carryOver';
import { startMsOf } from '@/lib/night/span';
import type { Body, EndedNight } from '@/types/records';

interface Props {
  night: EndedNight;
  onClose: () => void;
}

export function DeleteNightDialog({ night, onClose }: Props): ReactElement {
  const format = useFormat();
  const { deleteNight } = useActions();
  const { save, problem } = useSave();
  const stillCounts = countsNow(useLogs(), night.id, useProfile(), useNowMs());
  const startMs = startMsOf(night);
  return (
    <Dialog
      destructive
      title={HISTORY.deleteTitle(format.date(startMs, 'day'))}
      message={HISTORY.deleteMessage(format.time(startMs), HISTORY.drinkCount(night.drinkCount))}
      confirmLabel={HISTORY.deleteNight}
      problem={problem}
      onConfirm={() => save(() => deleteNight(night.id))}
      onCancel={onClose}
    >
      {stillCounts && (
        <Note icon="warning" tone="danger">
          {HISTORY.deleteLowers}
        </Note>
      )}
    </Dialog>
  );
}

export function ApplyProfileDialog({ night, onClose }: Props): ReactElement {
  const format = useFormat();
  const profile = useProfile();
  const { applyCurrentProfile } = useActions();
  const { save, problem } = useSave();
  const describe = (body: Body): string =>
    [
      format.weight(body.weightKg),
      PROFILE.sexes[body.sex].toLowerCase(),
      SETTINGS.perHour(format.bac(body.eliminationRatePctPerH)),
    ].join(', ');
  return (
    <Dialog
      title={HISTORY.applyProfileTitle}
      message={HISTORY.applyProfileMessage(describe(night), describe(profile))}
      confirmLabel={HISTORY.applyProfileConfirm}
      problem={problem}
      onConfirm={() => save(() => applyCurrentProfile(night.id), onClose)}
      onCancel={onClose}
    />
  );
}
