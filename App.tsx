import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Core } from './src/monitor/core';
import { AppShell } from './src/navigation/AppShell';
import { CoreContext, SuggestionContext } from './src/store/core';
import type { ServerSuggestion } from './src/types/navigation';

interface Props {
  core: Core;
  suggestion?: ServerSuggestion;
}

export default function App({ core, suggestion }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <CoreContext value={core}>
          <SuggestionContext value={suggestion}>
            <AppShell />
          </SuggestionContext>
        </CoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
