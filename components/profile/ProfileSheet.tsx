import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PROFILE } from '@/constants/wording/profile';
import { useActions, useProfile } from '@/hooks/useAppState';
import { useProfileForm } from './useProfileForm';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { updateProfile } = useActions();
  const { fields, ...frame } = useProfileForm(useProfile(), updateProfile, onClose);
  return (
    <Sheet title={PROFILE.title} onClose={onClose} {...frame}>
      <Text tone="second">{PROFILE.editNote}</Text>
      {fields}
    </Sheet>
  );
}
