import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACE } from '@/constants/theme';

const ShareOfRow = createContext<ViewStyle | null>(null);

/** The buttons inside share its line, and each takes a line of its own when they no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <ShareOfRow value={styles.share}>{children}</ShareOfRow>
    </View>
  );
}

export function useShareOfRow(): ViewStyle | null {
  return use(ShareOfRow);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  share: { flexGrow: 1, flexShrink: 1, minWidth: '33%' },
});
