import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/safety/ErrorBoundary';
import { ICON_FONT } from '@/components/ui/Icon';
import { TapShield } from '@/components/ui/TapShield';
import { COLUMN, THEMES } from '@/constants/theme';
import { StoreContext, useAppState } from '@/hooks/useAppState';
import { createFailureStore, FailureContext } from '@/hooks/useSave';
import { createTapShield, TapShieldContext } from '@/hooks/useTapShield';
import { ThemeContext } from '@/hooks/useTheme';
import type { AppStore } from '@/lib/store';
import { GateScreen } from './gate';
import { ProfileSetupScreen } from './profile-setup';
import { Tabs } from './tabs';
import { TroubleScreen } from './trouble';

function FirstRun(): ReactElement {
  const [gatePassed, setGatePassed] = useState(false);
  return gatePassed ? <ProfileSetupScreen /> : <GateScreen onPass={() => setGatePassed(true)} />;
}

function CurrentScreen(): ReactNode {
  const phase = useAppState((state) => state.phase);
  const hasProfile = useAppState((state) => state.profile !== null);
  if (phase === 'loading') return null;
  if (phase !== 'ready') return <TroubleScreen trouble={phase} />;
  return hasProfile ? <Tabs /> : <FirstRun />;
}

/** Holds the splash until the data and the icons are in. Above the boundary, so a crash lifts it too. */
function WhenLoaded({ children }: { children: ReactNode }): ReactNode {
  const [fontLoaded, fontError] = useFonts(ICON_FONT);
  const loaded =
    useAppState(({ phase }) => phase !== 'loading') && (fontLoaded || fontError !== null);
  useEffect(() => {
    if (loaded) hideSplash();
  }, [loaded]);
  return loaded && children;
}

function Providers({ store, children }: { store: AppStore; children: ReactNode }): ReactElement {
  const [failures] = useState(createFailureStore);
  const [shield] = useState(createTapShield);
  return (
    <StoreContext value={store}>
      <FailureContext value={failures}>
        <TapShieldContext value={shield}>
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </TapShieldContext>
      </FailureContext>
    </StoreContext>
  );
}

export function Root({ store }: { store: AppStore }): ReactElement {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { ground } = theme.colors;
  useEffect(() => void setBackgroundColorAsync(ground), [ground]);

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: ground }]}>
        <Providers store={store}>
          {/* The ground is dark in both modes, and no panel or sheet reaches under the bar. */}
          <StatusBar style="light" />
          <View role="main" style={[styles.fill, COLUMN]}>
            <WhenLoaded>
              <ErrorBoundary
                fallback={(recover) => <TroubleScreen trouble="crashed" onRecovered={recover} />}
              >
                <CurrentScreen />
              </ErrorBoundary>
            </WhenLoaded>
            <TapShield />
          </View>
        </Providers>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
