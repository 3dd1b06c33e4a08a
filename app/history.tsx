import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AddNightFlow } from '@/components/history/AddNightFlow';
import { historyItems } from '@/components/history/historyItems';
import { HistoryOverview } from '@/components/history/HistoryOverview';
import { HistoryRow } from '@/components/history/HistoryRow';
import { useHistoryRead } from '@/components/history/useHistoryRead';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenTitle } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { TABS } from '@/constants/wording/common';
import { HISTORY } from '@/constants/wording/history';
import { PAST_NIGHT } from '@/constants/wording/plan';
import { useActions, useAppState } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from './routes';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { loadMoreHistory, openNight } = useActions();
  const { read, failure } = useHistoryRead();
  const { zone } = useFormat();
  const history = useAppState((state) => state.history);
  const [adding, setAdding] = useState(false);

  function open(nightId: string): void {
    read(
      () => openNight(nightId),
      () => navigation.navigate('Night'),
    );
  }

  function finishAdding(shownOn?: 'Tonight' | 'Night'): void {
    setAdding(false);
    if (shownOn === 'Tonight') navigation.navigate('Tonight');
    if (shownOn === 'Night') navigation.navigate('Night', { editing: true });
  }

  const addButton = (
    <Button
      small
      look="groundPlain"
      icon="add"
      label={PAST_NIGHT.add}
      testID="night-add"
      onPress={() => setAdding(true)}
    />
  );
  const header = (
    <>
      <ScreenTitle icon="history" title={TABS.History} action={addButton} />
      {history.nights.length > 0 && <HistoryOverview nights={history.nights} onOpen={open} />}
    </>
  );

  return (
    <Screen>
      <FlatList
        testID="history"
        data={historyItems(history, zone)}
        keyExtractor={({ night }) => night.id}
        renderItem={({ item }) => <HistoryRow item={item} onOpen={open} />}
        initialNumToRender={4}
        windowSize={3}
        onEndReached={history.wholeFromMs === null ? undefined : () => read(loadMoreHistory)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="history" title={HISTORY.emptyTitle} message={HISTORY.emptyMessage} />
        }
      />
      {failure}
      {adding && <AddNightFlow onClose={finishAdding} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
