import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { ColorName } from '@/types/theme';
import { Divider } from './Card';
import { Icon, IconBadge, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  iconTone?: ColorName;
  title: string;
  /** On the title's line, or under it when there is no room. */
  value?: string;
  caption?: string;
  divided?: boolean;
  onPress?: () => void;
  testID?: string;
}

const TEXT_INDENT = 62;

export function Row({
  icon,
  iconTone,
  title,
  value,
  caption,
  divided,
  onPress,
  testID,
}: Props): ReactElement {
  const content = (
    <>
      <IconBadge name={icon} tone={iconTone} />
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text variant="row">{title}</Text>
          {value && <Text variant="row">{value}</Text>}
        </View>
        {caption && (
          <Text variant="caption" tone="faint">
            {caption}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <>
      {divided && <Divider indent={TEXT_INDENT} />}
      {onPress ? (
        <Tappable testID={testID} onPress={onPress} style={[styles.row, styles.tappable]}>
          {content}
          <Icon name="chevron-right" tone="faint" />
        </Tappable>
      ) : (
        <View accessible testID={testID} style={styles.row}>
          {content}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.md },
  tappable: { paddingRight: SPACE.sm },
  words: { flex: 1, gap: 2, marginLeft: SPACE.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
