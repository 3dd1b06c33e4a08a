import type { ReactElement } from 'react';
import { SPACE, TARGET, TYPE } from '@/constants/theme';
import { DAY_MS } from '@/constants/time';
import { REPEATED_HOUR } from '@/constants/wording/common';
import { useTheme } from '@/hooks/useTheme';
import { formatClockTime } from '@/lib/format/times';
import { toIso } from '@/lib/time/instants';
import { dayOf, repeatOf } from '@/lib/time/localTime';
import { Field, FieldFrame } from './Field';
import type { DatePickerProps, TimePickerProps } from './pickerProps';

export function TimePicker(props: TimePickerProps): ReactElement {
  const { shownMs, typed, face, onType, onPick, ...field } = props;
  const repeat = repeatOf(shownMs, face.zone);
  return (
    <Field
      {...field}
      selectTextOnFocus
      value={typed ?? formatClockTime(shownMs, face)}
      suffix={repeat ? REPEATED_HOUR[repeat] : undefined}
      onChangeText={onType}
    />
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  const { shownMs, face, onPick, testID, ...frame } = props;
  const { colors, scheme } = useTheme();
  return (
    <FieldFrame {...frame} inUse={false}>
      <input
        type="date"
        aria-label={frame.label}
        data-testid={testID}
        defaultValue={toIso(dayOf(shownMs, face.zone) * DAY_MS).slice(0, 10)}
        onChange={({ target }) => onPick(target.value ? target.valueAsNumber / DAY_MS : null)}
        style={{ ...DATE_INPUT, color: colors.text, colorScheme: scheme }}
      />
    </FieldFrame>
  );
}

const DATE_INPUT = {
  ...TYPE.strong,
  flex: 1,
  minWidth: 0,
  minHeight: TARGET,
  paddingInline: SPACE.md,
  border: 0,
  background: 'none',
  fontFamily: 'Roboto, system-ui, sans-serif',
};
