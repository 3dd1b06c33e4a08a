import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { HISTORY } from '@/constants/wording/history';
import { useFormat } from '@/hooks/useFormat';
import { startMsOf } from '@/lib/night/span';
import type { HistoryItem } from './historyItems';
import { NightRow } from './NightRow';

interface Props {
  item: HistoryItem;
  onOpen: (nightId: string) => void;
}

/** One night, under its month's header if it is that month's newest. */
export const HistoryRow = memo(function HistoryRow({ item, onOpen }: Props): ReactElement {
  const { night, month, first, last, sharesDate } = item;
  const format = useFormat();
  return (
    <>
      {first && (
        <View testID="history-month" style={styles.month}>
          <Text role="heading" aria-level={2} variant="label" tone="onGround">
            {format.date(startMsOf(night), 'month')}
          </Text>
          <Text variant="caption" tone="onGroundFaint">
            {format.alcohol(month.grams)}
          </Text>
          <Text variant="caption" tone="onGroundFaint">
            {HISTORY.monthKept(month.kept, month.nights)}
          </Text>
        </View>
      )}
      <Card style={[!first && styles.joinedAbove, !last && styles.joinedBelow]}>
        <NightRow
          testID="history-row"
          withTime={sharesDate}
          divided={!first}
          {...{ night, onOpen }}
        />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  month: { gap: 2, paddingHorizontal: SPACE.xs, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
