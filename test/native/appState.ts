import type { AppStateStatus } from 'react-native';
import { emitNativeEvent, eventSource } from './events';

let current: AppStateStatus = 'active';

export const appState = {
  set(state: AppStateStatus): void {
    if (state !== current) {
      current = state;
      emitNativeEvent('appStateDidChange', { app_state: state });
    }
  },
  current: (): AppStateStatus => current,
  reset: (): void => appState.set('active'),
};

export const appStateModule = {
  ...eventSource,
  getConstants: () => ({ initialAppState: current }),
  getCurrentAppState(report: (state: { app_state: string }) => void): void {
    report({ app_state: current });
  },
};
