import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { clockTimeOf } from '@/lib/format/instants';
import { formatTime } from '@/lib/format/times';
import { FieldFrame } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import type { TimeInputProps } from './timeInputProps';

export function TimeInput({
  shownMs,
  clock24,
  onPick,
  testID,
  ...frame
}: TimeInputProps): ReactElement {
  const { scheme } = useTheme();
  const [wheelShown, setWheelShown] = useState(false);
  const shown = formatTime(shownMs, clock24);
  const picker = {
    mode: 'time',
    value: new Date(shownMs),
    onValueChange: (_: unknown, date: Date) => onPick({ value: clockTimeOf(date.getTime()) }),
  } as const;

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, is24Hour: clock24 });
    else setWheelShown(!wheelShown);
  }

  const wheel = wheelShown && (
    <DateTimePicker
      {...picker}
      display="spinner"
      themeVariant={scheme}
      // iOS takes 12 or 24 hours from the locale alone.
      locale={clock24 ? 'en-GB' : 'en-US'}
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
        <Icon name="schedule" />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
  },
});
