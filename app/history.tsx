import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { historyItems } from '@/components/history/historyItems';
import { HistoryRow } from '@/components/history/HistoryRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Problem } from '@/components/ui/Note';
import { Screen, ScreenTitle } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { COMMON, TABS } from '@/constants/wording/common';
import { HISTORY } from '@/constants/wording/history';
import { useActions, useAppState } from '@/hooks/useAppState';
import type { EndedNight } from '@/types/records';
import type { ScreenProps } from './routes';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { loadMoreHistory, openNight } = useActions();
  const { summaries, olderThan } = useAppState((state) => state.history);
  const [failed, setFailed] = useState(false);

  function loadMore(): void {
    void loadMoreHistory().then((failure) => setFailed(failure !== null));
  }

  async function open(night: EndedNight): Promise<void> {
    const failure = await openNight(night);
    setFailed(failure !== null);
    if (!failure) navigation.navigate('Night');
  }

  // Every loaded night has been deleted, and older ones may remain.
  const needsPage = summaries.length === 0 && olderThan !== null;
  const loadPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (needsPage) loadPage();
  }, [needsPage]);

  return (
    <Screen>
      <FlatList
        testID="history"
        data={historyItems(summaries)}
        keyExtractor={({ night }) => night.id}
        renderItem={({ item }) => <HistoryRow item={item} onOpen={open} />}
        initialNumToRender={5}
        windowSize={3}
        onEndReached={olderThan ? loadMore : undefined}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<ScreenTitle icon="history" title={TABS.History} />}
        ListEmptyComponent={
          needsPage ? null : (
            <EmptyState icon="history" title={HISTORY.emptyTitle} message={HISTORY.emptyMessage} />
          )
        }
      />
      {failed && (
        <Card padded style={styles.failure}>
          <Problem>{HISTORY.loadFailed}</Problem>
          <Button small look="quiet" label={COMMON.retry} testID="retry" onPress={loadMore} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  failure: { marginHorizontal: SPACE.lg },
});
