import { useState, type ReactElement } from 'react';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { PROFILE } from '@/constants/wording/profile';
import { useActions } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { useTapShield } from '@/hooks/useTapShield';
import { localePreferences } from '@/lib/device/locale';
import { DEFAULTS } from '@/lib/night/limits';

export function ProfileSetupScreen(): ReactElement {
  const { createProfile } = useActions();
  const { save, problem } = useSave();
  const shield = useTapShield();
  const [locale] = useState(localePreferences);
  const defaults = { ...DEFAULTS, ...locale, displayUnit: 'pct' } as const;
  const { fields, saveButton } = useProfileForm(defaults, (answers) =>
    save(() => createProfile({ ...defaults, ...answers }), shield),
  );
  return (
    <Panel title={PROFILE.title} footer={saveButton} problem={problem}>
      <Text tone="second">{PROFILE.intro}</Text>
      {fields}
    </Panel>
  );
}
