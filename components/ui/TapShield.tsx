import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTapShield } from '@/hooks/useTapShield';

/** Covers its parent while the shield is up. The root has one, and so has each Modal. */
export function TapShield(): ReactNode {
  return (
    useStore(useTapShield()) && (
      <View
        testID="tap-shield"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
      />
    )
  );
}
