import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTapShield } from '@/hooks/useTapShield';

/** Covers its parent while the shield is up. The root has one, and so has each Modal. */
export function TapShield(): ReactElement {
  const raised = useStore(useTapShield());
  // The frame stays, so that raising the shield lays out nothing else.
  return (
    <View style={styles.frame}>
      {raised && (
        <View testID="tap-shield" style={styles.shield} onStartShouldSetResponder={() => true} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { flex: 1 },
});
