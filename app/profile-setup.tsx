import { useState, type ReactElement } from 'react';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { PROFILE } from '@/constants/wording/profile';
import { useActions } from '@/hooks/useAppState';
import { firstPreferences } from '@/lib/device/locale';

export function ProfileSetupScreen(): ReactElement {
  const { createProfile } = useActions();
  const [defaults] = useState(firstPreferences);
  const { fields, dialog, ...frame } = useProfileForm(defaults, (answers) =>
    createProfile({ ...defaults, ...answers }),
  );
  return (
    <>
      <Panel title={PROFILE.title} {...frame}>
        <Text tone="second">{PROFILE.intro}</Text>
        {fields}
      </Panel>
      {dialog}
    </>
  );
}
