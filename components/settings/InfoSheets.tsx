import type { ReactElement } from 'react';
import { Statements } from '@/components/safety/Statements';
import { Passages } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { limitSections } from '@/constants/wording/explainer';
import { SETTINGS } from '@/constants/wording/settings';
import { useFormat } from '@/hooks/useFormat';
import app from '@/app.json';

interface Props {
  onClose: () => void;
}

export function SafetySheet({ onClose }: Props): ReactElement {
  const { bac } = useFormat();
  return (
    <Sheet title={SETTINGS.safety} onClose={onClose}>
      <Statements />
      <Passages of={limitSections(bac)} />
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
