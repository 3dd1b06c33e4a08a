import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WipeDialog } from '@/components/settings/WipeDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { COMMON } from '@/constants/wording/common';
import { TROUBLE } from '@/constants/wording/safety';
import { WIPE } from '@/constants/wording/settings';
import { useActions } from '@/hooks/useAppState';

interface Props {
  trouble: keyof typeof TROUBLE;
  /** Called once the data has been read again, or erased. */
  onRecovered?: () => void;
}

export function TroubleScreen({ trouble, onRecovered }: Props): ReactElement {
  const { open } = useActions();
  const { bottom } = useSafeAreaInsets();
  const [wiping, setWiping] = useState(false);
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState icon="error-outline" {...TROUBLE[trouble]} />
        <View style={[styles.buttons, { marginBottom: bottom }]}>
          <Button
            look="ground"
            label={COMMON.retry}
            testID="retry"
            onPress={() => open().then(onRecovered)}
          />
          {trouble !== 'open_elsewhere' && (
            <Button
              small
              look="groundPlain"
              label={WIPE.action}
              testID="trouble-wipe"
              onPress={() => setWiping(true)}
            />
          )}
        </View>
      </ScreenScroll>
      {wiping && <WipeDialog onWiped={onRecovered} onClose={() => setWiping(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.sm },
});
