import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPACE, TARGET } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { AGO_LABELS, COMMON } from '@/constants/wording/common';
import { formatDuration } from '@/lib/format/times';
import { Choice, COMPACT_GAP } from './Choice';

interface Props {
  label: string;
  withNow?: boolean;
  agoMs: number | null;
  onChange: (agoMs: number) => void;
}

const EARLIER = Object.entries(AGO_LABELS).map(([minutes, label]) => {
  const value = Number(minutes) * MINUTE_MS;
  return { value, label, spoken: COMMON.ago(formatDuration(value)), testID: `ago-${minutes}` };
});
const FROM_NOW = [{ value: 0, label: COMMON.now, testID: 'ago-0' }, ...EARLIER];

export function AgoChoice({ label, withNow, agoMs, onChange }: Props): ReactElement {
  const options = withNow ? FROM_NOW : EARLIER;
  const neededWidth = options.length * (TARGET + COMPACT_GAP) + 2 * SPACE.lg;
  const lines = useWindowDimensions().width < neededWidth ? 2 : 1;
  return (
    <Choice
      compact
      columns={lines > 1 ? Math.ceil(options.length / lines) : undefined}
      label={label}
      options={options}
      value={agoMs}
      onChange={onChange}
    />
  );
}
