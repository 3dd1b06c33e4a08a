import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { HISTORY } from '@/constants/wording/history';
import { useFormat } from '@/hooks/useFormat';
import { startMsOf } from '@/lib/night/span';
import type { EndedNight } from '@/types/records';
import { describePeak, describeVerdict } from './verdict';

interface Props {
  night: EndedNight;
  /** Another night has the same date. */
  withTime?: boolean;
  divided?: boolean;
  onOpen: (nightId: string) => void;
  testID: string;
}

export function NightRow({ night, withTime, divided, onOpen, testID }: Props): ReactElement {
  const format = useFormat();
  const verdict = describeVerdict(night, format);
  const startMs = startMsOf(night);
  const day = format.date(startMs, 'day');
  const count = HISTORY.drinkCount(night.drinkCount);
  const drunk =
    night.drinkCount > 0 ? `${count} · ${format.briefAlcohol(night.totalGrams)}` : count;
  return (
    <Row
      {...{ testID, divided }}
      icon={verdict.icon}
      iconTone={verdict.tone}
      title={withTime ? `${day}, ${format.time(startMs)}` : day}
      value={describePeak(night, format)}
      caption={`${verdict.text}\n${drunk}`}
      onPress={() => onOpen(night.id)}
    />
  );
}
