import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { LoginScreen } from '../screens/auth/LoginScreen';
import { ClientDetailScreen } from '../screens/main/ClientDetailScreen';
import { DashboardScreen } from '../screens/main/DashboardScreen';
import { ProgressScreen } from '../screens/main/ProgressScreen';
import { RunLogScreen } from '../screens/main/RunLogScreen';
import { openServer } from '../screens/openServer';
import { ServerFormScreen } from '../screens/servers/ServerFormScreen';
import { ServerListScreen } from '../screens/servers/ServerListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useAlertTaps, useServerActions } from '../store/servers';
import { navigationThemeOf } from '../theme/libraryThemes';
import { usePalette } from '../theme/usePalette';
import type { Routes } from '../types/navigation';
import { ServerGuard } from './ServerGuard';

const Stack = createNativeStackNavigator<Routes>();

const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };

const guarded = ({
  route,
  children,
}: {
  route: { params?: { serverId?: string } };
  children: ReactElement;
}): ReactElement => (
  <ServerGuard serverId={route.params?.serverId ?? ''}>{children}</ServerGuard>
);

export function RootStack(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const { find } = useServerActions();
  const openFromAlert = useCallback(
    (serverId: string) => {
      const shown = navigation.getCurrentRoute();
      // Opening it again would empty a password that is being typed.
      if (shown?.name !== 'Login' || shown.params.serverId !== serverId) {
        navigation.dispatch(openServer(find(serverId)));
      }
    },
    [navigation, find],
  );
  useAlertTaps(ready ? openFromAlert : null);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="ServerList" component={ServerListScreen} />
        <Stack.Screen name="ServerForm" component={ServerFormScreen} />
        <Stack.Screen name="Login" component={LoginScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenLayout={guarded}>
          <Stack.Screen name="Dashboard" component={DashboardScreen} />
          <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="RunLog" component={RunLogScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
