import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptyState({ icon, title, message }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <IconBadge name={icon} size={120} round fill="groundFill" tone="groundAccent" />
      <Text
        role="heading"
        aria-level={1}
        variant="title"
        tone="onGround"
        centered
        style={styles.title}
      >
        {title}
      </Text>
      <Text tone="onGroundFaint" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  title: { marginTop: SPACE.md, fontWeight: '900' },
});
