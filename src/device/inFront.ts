import { AppState } from 'react-native';
import type { Signal } from './types';

// A headless task and an iOS background launch both start as 'background'.
const isInFront = (): boolean => AppState.currentState === 'active';

export const inFront: Signal = {
  current: isInFront,

  subscribe(listener) {
    let last = isInFront();
    const subscription = AppState.addEventListener('change', state => {
      // iOS passes through 'inactive', which would report leaving twice.
      if ((state === 'active') !== last) {
        last = !last;
        listener(last);
      }
    });
    return () => subscription.remove();
  },
};
