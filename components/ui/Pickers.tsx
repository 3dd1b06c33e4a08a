import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, formatTime } from '@/lib/format/times';
import { dayOf } from '@/lib/time/localTime';
import { FieldFrame } from './Field';
import { Icon } from './Icon';
import type { DatePickerProps, PickerProps, TimePickerProps } from './pickerProps';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends PickerProps {
  mode: 'date' | 'time';
  shown: string;
  onPick: (ms: number) => void;
}

function Picker({ mode, shown, shownMs, face, onPick, testID, ...frame }: Props): ReactElement {
  const { scheme } = useTheme();
  const [wheelShown, setWheelShown] = useState(false);
  const picker = {
    mode,
    value: new Date(shownMs),
    timeZoneName: face.zone,
    onValueChange: (_: unknown, date: Date) => onPick(date.getTime()),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...picker, is24Hour: face.clock24 });
    else setWheelShown(!wheelShown);
  }

  const wheel = wheelShown && (
    <DateTimePicker
      {...picker}
      display="spinner"
      themeVariant={scheme}
      // iOS takes 12 or 24 hours from the locale alone.
      locale={face.clock24 ? 'en-GB' : 'en-US'}
      style={styles.wheel}
    />
  );

  return (
    <FieldFrame {...frame} inUse={wheelShown} below={wheel}>
      <Tappable
        testID={testID}
        aria-label={`${frame.label}, ${shown}`}
        onPress={open}
        style={styles.box}
      >
        <Text variant="strong">{shown}</Text>
        <Icon name={mode === 'time' ? 'schedule' : 'event'} />
      </Tappable>
    </FieldFrame>
  );
}

export function TimePicker({ typed, onType, ...props }: TimePickerProps): ReactElement {
  return <Picker {...props} mode="time" shown={formatTime(props.shownMs, props.face)} />;
}

export function DatePicker({ onPick, ...props }: DatePickerProps): ReactElement {
  const { zone } = props.face;
  const shown = formatDate(props.shownMs, 'full', zone);
  return <Picker {...props} mode="date" shown={shown} onPick={(ms) => onPick(dayOf(ms, zone))} />;
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
  },
  // The wheel sets its own width, wider than a small phone. Only a maximum overrules that.
  wheel: { maxWidth: '100%', alignSelf: 'center' },
});
