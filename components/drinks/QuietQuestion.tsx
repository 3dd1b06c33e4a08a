import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { QUIET } from '@/constants/wording/tonight';
import { useFormat } from '@/hooks/useFormat';
import { maximumToReuse } from '@/lib/night/maximum';
import type { Occasion } from '@/lib/night/placement';
import { lastEntryMs, startMsOf } from '@/lib/night/span';
import type { NightLog } from '@/types/records';

interface Props {
  log: NightLog;
  problem?: string;
  onAnswer: (occasion: Occasion) => void;
  onClose: () => void;
}

export function QuietQuestion({ log, problem, onAnswer, onClose }: Props): ReactElement {
  const format = useFormat();
  return (
    <Sheet title={QUIET.question} onClose={onClose}>
      <Problem>{problem}</Problem>
      <Card fill="fill">
        <Row
          testID="night-new"
          icon="add"
          title={QUIET.newNight}
          caption={QUIET.newNightCaption(format.bac(maximumToReuse(log.night)))}
          onPress={() => onAnswer('new_night')}
        />
        <Row
          divided
          testID="night-same"
          icon="nightlight"
          title={QUIET.sameNight}
          caption={QUIET.sameNightCaption(format.dayAndTime(startMsOf(log.night)))}
          onPress={() => onAnswer('same_night')}
        />
        <Row
          divided
          testID="night-forgotten"
          icon="history"
          title={QUIET.forgotten}
          caption={QUIET.forgottenCaption(format.dayAndTime(lastEntryMs([log])))}
          onPress={() => onAnswer('forgotten')}
        />
      </Card>
    </Sheet>
  );
}
