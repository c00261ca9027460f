import { emitNativeEvent, eventSource } from './events';

let connected = true;

const currentState = () => ({
  type: connected ? 'wifi' : 'none',
  isConnected: connected,
  details: connected ? { isConnectionExpensive: false } : null,
});

export const netInfo = {
  /** Changes only what the phone reports; `network.failure` stops requests. */
  setConnected(value: boolean): void {
    if (value !== connected) {
      connected = value;
      emitNativeEvent('netInfo.networkStatusDidChange', currentState());
    }
  },
  reset: (): void => netInfo.setConnected(true),
};

export const netInfoModule = {
  ...eventSource,
  configure(): void {},
  getCurrentState: async () => currentState(),
};
