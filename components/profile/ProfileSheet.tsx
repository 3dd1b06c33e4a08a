import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PROFILE } from '@/constants/wording/profile';
import { useActions, useProfile } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { useProfileForm } from './useProfileForm';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { updateProfile } = useActions();
  const { save, problem } = useSave();
  const { fields, saveButton } = useProfileForm(useProfile(), (answers) =>
    save(() => updateProfile(answers), onClose),
  );
  return (
    <Sheet title={PROFILE.title} onClose={onClose} footer={saveButton} problem={problem}>
      <Text tone="second">{PROFILE.editNote}</Text>
      {fields}
    </Sheet>
  );
}
