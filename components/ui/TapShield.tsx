import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShieldContext } from '@/hooks/useTapShield';

const DOUBLE_TAP_MS = 350;

/** Covers its parent for a moment, so that a double tap cannot land on what has just appeared. */
export function TapShield(): ReactNode {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    raised && (
      <View
        testID="tap-shield"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
      />
    )
  );
}

export function TapShieldProvider({ children }: { children: ReactNode }): ReactElement {
  const [count, setCount] = useState(0);
  const raise = (): void => setCount((before) => before + 1);
  return (
    <TapShieldContext value={raise}>
      {children}
      {count > 0 && <TapShield key={count} />}
    </TapShieldContext>
  );
}
