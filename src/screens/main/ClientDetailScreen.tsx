import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../types/navigation';
import { ClientPane } from './ClientPane';
import { useSplitLayout } from './useSplitLayout';

export function ClientDetailScreen({
  navigation,
  route,
}: ScreenProps<'ClientDetail'>): ReactElement {
  const { serverId, clientKey } = route.params;
  const isSplit = useSplitLayout();
  const isFocused = useIsFocused();
  // Turned wide, the client moves beside the list.
  useEffect(() => {
    if (isFocused && isSplit) {
      navigation.popTo('Dashboard', { serverId, clientKey });
    }
  }, [isFocused, isSplit, navigation, serverId, clientKey]);

  return (
    <Screen>
      <ClientPane
        serverId={serverId}
        clientKey={clientKey}
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
