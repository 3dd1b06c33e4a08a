import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID: string;
}

export function Checkbox({ label, checked, onChange, testID }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable
      inPlace
      role="checkbox"
      aria-checked={checked}
      testID={testID}
      onPress={() => onChange(!checked)}
      style={[styles.row, { backgroundColor: checked ? colors.accentFill : colors.fill }]}
    >
      <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} size={26} />
      <Text variant="row">{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
});
