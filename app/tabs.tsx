import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnseenFailure } from '@/components/safety/UnseenFailure';
import { OUT_OF_REACH } from '@/components/ui/access';
import { TabBar } from '@/components/ui/TabBar';
import { TABS } from '@/constants/wording/common';
import { useAppState, useProfile } from '@/hooks/useAppState';
import { FormatContext } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { useTick } from '@/hooks/useTick';
import { createFormat } from '@/lib/format/userFormat';
import { dayOf } from '@/lib/time/localTime';
import { HistoryScreen } from './history';
import { NightScreen } from './night';
import type { Routes } from './routes';
import { SettingsScreen } from './settings';
import { TonightScreen } from './tonight';

const Tab = createBottomTabNavigator<Routes>();

const BAR = [
  { name: 'Tonight', label: TABS.Tonight, icon: 'nightlight' },
  { name: 'History', label: TABS.History, icon: 'history' },
  { name: 'Settings', label: TABS.Settings, icon: 'settings' },
] as const;

function renderBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { name } = state.routes[state.index];
  const inNight = name === 'Night';

  function select(tab: string): void {
    // Leaving closes the night, so that Back never returns to one that has since been deleted.
    if (inNight) navigation.goBack();
    navigation.navigate(tab);
  }

  return (
    <>
      <UnseenFailure />
      <TabBar
        tabs={BAR}
        current={inNight ? 'History' : name}
        behind={inNight ? 'card' : 'ground'}
        onSelect={select}
      />
    </>
  );
}

function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View style={[StyleSheet.absoluteFill, !useIsFocused() && OUT_OF_REACH]}>{children}</View>;
}

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const { zone } = useTick();
  const profile = useProfile();
  const today = useAppState(({ nowMs }) => dayOf(nowMs, zone));
  return (
    <FormatContext value={createFormat(profile, zone, today)}>
      <NavigationContainer documentTitle={{ enabled: false }}>
        <Tab.Navigator
          backBehavior="history"
          tabBar={renderBar}
          screenLayout={({ children }) => <Scene>{children}</Scene>}
          screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.ground } }}
        >
          <Tab.Screen name="Tonight" component={TonightScreen} />
          <Tab.Screen name="History" component={HistoryScreen} />
          <Tab.Screen name="Night" component={NightScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
      </NavigationContainer>
    </FormatContext>
  );
}
