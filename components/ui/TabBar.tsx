import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/types/theme';
import { TAB_ROLES } from './access';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  tabs: readonly { name: string; label: string; icon: IconName }[];
  current: string;
  /** The colour of the screen that the bar floats on. */
  behind: ColorName;
  onSelect: (name: string) => void;
}

/** It looks afloat but takes its own space, so nothing can hide beneath it. */
export function TabBar({ tabs, current, behind, onSelect }: Props): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const surface = { backgroundColor: colors.tabBar, boxShadow: `0 4px 16px ${colors.shadow}` };
  return (
    <View
      role="navigation"
      style={[
        styles.space,
        { backgroundColor: colors[behind], paddingBottom: Math.max(bottom, SPACE.md) },
      ]}
    >
      <View {...TAB_ROLES.bar} style={[styles.bar, surface]}>
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const tone = selected ? 'onGround' : 'onGroundFaint';
          return (
            <Tappable
              key={name}
              inPlace
              role={TAB_ROLES.tab}
              aria-selected={selected}
              testID={`tab-${name.toLowerCase()}`}
              onPress={() => onSelect(name)}
              style={[styles.tab, selected && { backgroundColor: colors.tabCurrent }]}
            >
              <Icon name={icon} tone={tone} />
              <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
                {label}
              </Text>
              <View style={[styles.dot, selected && { backgroundColor: colors.onGround }]} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { paddingHorizontal: SPACE.md, paddingTop: 6 },
  bar: { flexDirection: 'row', padding: SPACE.xs, borderRadius: RADIUS.tabBar },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACE.xs,
    borderRadius: 18,
  },
  label: { fontSize: 12, fontWeight: '700' },
  dot: { width: 5, height: 5, borderRadius: RADIUS.round },
});
