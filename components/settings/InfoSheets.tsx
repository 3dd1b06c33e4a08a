import type { ReactElement } from 'react';
import { Statements } from '@/components/safety/Statements';
import { Passages } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SETTINGS } from '@/constants/wording/settings';
import app from '@/app.json';

interface Props {
  onClose: () => void;
}

export function SafetySheet({ onClose }: Props): ReactElement {
  return (
    <Sheet title={SETTINGS.safety} onClose={onClose}>
      <Statements />
    </Sheet>
  );
}

export function AboutSheet({ onClose }: Props): ReactElement {
  return (
    <Sheet title={SETTINGS.about} onClose={onClose}>
      <Text variant="row">{SETTINGS.version(app.expo.name, app.expo.version)}</Text>
      <Passages of={SETTINGS.aboutSections} />
    </Sheet>
  );
}
