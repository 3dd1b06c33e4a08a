import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type Text as NativeText } from 'react-native';
import { SPACE } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { FormScroll } from './FormScroll';
import { Problem } from './Note';
import { OverlayHost, OverlayLayer } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  canConfirm?: boolean;
  problem?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog(props: Props): ReactElement {
  const { title, destructive, canConfirm = true, onCancel } = props;
  const { colors } = useTheme();
  const heading = useRef<NativeText>(null);
  return (
    <OverlayHost label={title}>
      <OverlayLayer placement="center" heading={heading} onClose={onCancel}>
        <Card style={[styles.dialog, { boxShadow: `0 0 0 1px ${colors.divider}` }]}>
          <View
            style={[styles.strip, { backgroundColor: destructive ? colors.danger : colors.accent }]}
          />
          <FormScroll style={styles.content}>
            <Text ref={heading} role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            <Text tone="second">{props.message}</Text>
            {props.children}
            <Problem>{props.problem}</Problem>
            <ButtonRow>
              <Button testID="cancel" look="quiet" label={COMMON.cancel} onPress={onCancel} />
              <Button
                testID="confirm"
                look={destructive ? 'danger' : 'primary'}
                label={props.confirmLabel}
                disabled={!canConfirm}
                onPress={props.onConfirm}
              />
            </ButtonRow>
          </FormScroll>
        </Card>
      </OverlayLayer>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 340,
    flexShrink: 1,
    marginBottom: SPACE.lg,
  },
  strip: { height: 4 },
  content: { gap: SPACE.md, padding: SPACE.xl },
});
