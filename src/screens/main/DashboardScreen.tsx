import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClientList } from '../../components/client/ClientList';
import { DashboardHeader } from '../../components/header/DashboardHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { layout } from '../../components/ui/surfaces';
import { showProblem } from '../../components/ui/toast';
import { usePullToRefresh } from '../../components/ui/usePullToRefresh';
import { useClient } from '../../store/monitor';
import { useManualRefresh } from '../../store/refresh';
import { useServerActions } from '../../store/servers';
import { usePalette } from '../../theme/usePalette';
import type { ScreenProps } from '../../types/navigation';
import { openServer } from '../openServer';
import { ClientPane } from './ClientPane';
import { useSplitLayout } from './useSplitLayout';

export function DashboardScreen({
  navigation,
  route,
}: ScreenProps<'Dashboard'>): ReactElement {
  const { serverId, clientKey } = route.params;
  const { border } = usePalette();
  const { signOut } = useServerActions();
  const isSplit = useSplitLayout();
  const isFocused = useIsFocused();
  const pull = usePullToRefresh(
    useManualRefresh(useClient(clientKey)?.report.id ?? null),
  );

  const openClient = useCallback(
    (key: string) =>
      isSplit
        ? navigation.setParams({ clientKey: key })
        : navigation.navigate('ClientDetail', { serverId, clientKey: key }),
    [isSplit, navigation, serverId],
  );
  // Turned upright, the chosen client moves to a screen of its own.
  useEffect(() => {
    if (isFocused && !isSplit && clientKey !== undefined) {
      navigation.setParams({ clientKey: undefined });
      openClient(clientKey);
    }
  }, [isFocused, isSplit, clientKey, navigation, openClient]);

  return (
    <Screen>
      <View style={styles.panes}>
        <View
          style={
            isSplit ? [styles.listPane, { borderColor: border }] : layout.fill
          }
        >
          <DashboardHeader
            serverId={serverId}
            pull={pull}
            onSwitch={profile => navigation.dispatch(openServer(profile))}
            onAllServers={() => navigation.popToTop()}
            onSettings={() => navigation.navigate('Settings')}
            onSignOut={() => signOut(serverId).catch(showProblem)}
          />
          <ClientList selectedKey={clientKey} pull={pull} onOpen={openClient} />
        </View>
        {isSplit && (
          <View style={layout.fill}>
            {clientKey === undefined ? (
              <EmptyState
                icon="desktop"
                title="Choose a client"
                message="Its backups, errors and controls appear here."
              />
            ) : (
              <ClientPane serverId={serverId} clientKey={clientKey} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '42%', minWidth: 360, maxWidth: 440, borderRightWidth: 1 },
});
