import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { STATEMENTS } from '@/constants/wording/safety';

export function Statements(): ReactElement {
  return (
    <Card fill="fill">
      {STATEMENTS.map(({ icon, title, text }, index) => (
        <Row key={title} icon={icon} title={title} caption={text} divided={index > 0} />
      ))}
    </Card>
  );
}
