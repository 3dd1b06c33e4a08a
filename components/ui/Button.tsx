import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePaint } from '@/hooks/usePaint';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/types/theme';
import { useShareOfRow } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Look {
  fill?: ColorName;
  ink: ColorName;
  raised?: boolean;
}

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent', raised: true },
  danger: { fill: 'danger', ink: 'onDanger', raised: true },
  quiet: { fill: 'fill', ink: 'text' },
  quietDanger: { fill: 'fill', ink: 'danger' },
  plain: { ink: 'accent' },
  ground: { fill: 'groundAccent', ink: 'onGroundAccent', raised: true },
  groundQuiet: { fill: 'groundFill', ink: 'onGround' },
  groundPlain: { ink: 'onGround' },
  disabled: { fill: 'disabled', ink: 'faint' },
} satisfies Record<string, Look>;

interface Props extends TappableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  small?: boolean;
  /** A round button that shows only its icon. The label is for screen readers. */
  iconOnly?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon,
  small,
  iconOnly,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const paint = usePaint();
  const shareOfRow = useShareOfRow();
  const { fill, ink, raised }: Look = LOOKS[props.disabled ? 'disabled' : look];
  return (
    <Tappable
      aria-label={iconOnly ? label : undefined}
      style={[
        styles.button,
        iconOnly ? styles.round : small ? styles.small : styles.full,
        fill && paint.fill[fill],
        fill && raised && { boxShadow: `0 3px 10px ${colors[fill]}33` },
        shareOfRow,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} tone={ink} size={small ? 20 : 24} />}
      {!iconOnly && (
        <Text variant={small ? 'row' : 'strong'} tone={ink} centered>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  full: { minHeight: 54, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  small: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  round: { borderRadius: RADIUS.round },
});
