import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { useTheme } from '@/hooks/useTheme';
import { ScrollWithFooter, type ScrollWithFooterProps } from './ScrollWithFooter';
import { Button } from './Button';
import { Text } from './Text';

interface Props extends ScrollWithFooterProps {
  title?: string;
  onBack?: () => void;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabBar?: boolean;
}

/** An inner screen's frame. */
export function Panel({ title, onBack, aboveTabBar, ...content }: Props): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top + SPACE.sm }]}
    >
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.card, paddingBottom: aboveTabBar ? 0 : bottom },
        ]}
      >
        {title && (
          <View style={styles.header}>
            {onBack && (
              <Button
                iconOnly
                icon="arrow-back"
                look="quiet"
                label={COMMON.back}
                testID="back"
                onPress={onBack}
              />
            )}
            <Text
              role="heading"
              aria-level={1}
              variant="strong"
              centered
              style={[styles.title, onBack && styles.balanced]}
            >
              {title}
            </Text>
          </View>
        )}
        <ScrollWithFooter {...content} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  title: { flex: 1 },
  balanced: { marginRight: TARGET },
});
