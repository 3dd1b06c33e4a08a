import type { ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Problem } from '@/components/ui/Note';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { REGION_NAMES } from '@/constants/wording/servings';
import { SETTINGS } from '@/constants/wording/settings';
import { useActions, useProfile } from '@/hooks/useAppState';
import { useSave } from '@/hooks/useSave';
import { phoneRegion } from '@/lib/device/locale';
import type { RegionId } from '@/types/records';

const CHOICES = [null, ...(Object.keys(REGION_NAMES) as RegionId[])];

export function regionName(region: RegionId | null): string {
  return region ? REGION_NAMES[region] : SETTINGS.asPhone(REGION_NAMES[phoneRegion()]);
}

export function RegionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const profile = useProfile();
  const { updateProfile } = useActions();
  const { save, problem } = useSave();
  return (
    <Sheet title={SETTINGS.region} onClose={onClose}>
      <Text tone="second">{SETTINGS.regionHint}</Text>
      <Problem>{problem}</Problem>
      <Choice
        columns={2}
        label={SETTINGS.region}
        options={CHOICES.map((value) => ({
          value,
          label: regionName(value),
          testID: `region-${value ?? 'phone'}`,
        }))}
        value={profile.region}
        onChange={(region) => save(() => updateProfile({ region }), onClose)}
      />
    </Sheet>
  );
}
