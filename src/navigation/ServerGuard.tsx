import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { openServer } from '../screens/openServer';
import { MonitorProvider, useMonitorOf } from '../store/monitor';
import { useServerActions } from '../store/servers';

/** Shows a server's screens only while it is signed in, however they were reached. */
export function ServerGuard({
  serverId,
  children,
}: {
  serverId: string;
  children: ReactNode;
}): ReactElement | null {
  const navigation = useNavigation();
  const { find } = useServerActions();
  const monitor = useMonitorOf(serverId);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && !monitor) {
      navigation.dispatch(openServer(find(serverId)));
    }
  }, [isFocused, monitor, navigation, find, serverId]);

  return (
    monitor && (
      <MonitorProvider key={serverId} monitor={monitor} showing={isFocused}>
        {children}
      </MonitorProvider>
    )
  );
}
