import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { HISTORY } from '@/constants/wording/history';
import { useFormat } from '@/hooks/useFormat';
import { formatDay, formatMonth } from '@/lib/format/times';
import { startMsOf } from '@/lib/night/clock';
import type { EndedNight } from '@/types/records';
import type { HistoryItem } from './historyItems';
import { verdictOf } from './verdict';

interface Props {
  item: HistoryItem;
  onOpen: (night: EndedNight) => void;
}

/** One night, under its month's header if it is that month's newest. */
export const HistoryRow = memo(function HistoryRow({ item, onOpen }: Props): ReactElement {
  const { night, drinkCount, month, first, last } = item;
  const format = useFormat();
  const verdict = verdictOf(night);
  return (
    <>
      {first && (
        <View style={styles.month}>
          <Text role="heading" aria-level={2} variant="label" tone="onGround">
            {formatMonth(month.ms)}
          </Text>
          <Text variant="caption" tone="onGroundFaint">
            {HISTORY.monthKept(month.kept, month.nights)}
          </Text>
        </View>
      )}
      <Card style={[!first && styles.joinedAbove, !last && styles.joinedBelow]}>
        <Row
          testID="history-row"
          icon={verdict.icon}
          iconTone={verdict.tone}
          title={formatDay(startMsOf(night))}
          value={`${HISTORY.peak} ${format.bac(night.peakBacPct, night.maxBacPct)}`}
          caption={`${HISTORY.drinkCount(drinkCount)} · ${verdict.text}`}
          divided={!first}
          onPress={() => onOpen(night)}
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
