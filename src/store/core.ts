import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Signal } from '../device/types';
import type { Core } from '../monitor/core';
import type { ServerSuggestion } from '../types/navigation';

export const CoreContext = createContext<Core | null>(null);
export const SuggestionContext = createContext<ServerSuggestion | undefined>(
  undefined,
);

export function useCore(): Core {
  const core = useContext(CoreContext);
  if (!core) {
    throw new Error('No CoreContext above this component');
  }
  return core;
}

export const useSuggestion = (): ServerSuggestion | undefined =>
  useContext(SuggestionContext);

const useSignal = (signal: Signal): boolean =>
  useSyncExternalStore(signal.subscribe, signal.current);

export const useConnected = (): boolean =>
  useSignal(useCore().device.connected);

export const useInFront = (): boolean => useSignal(useCore().device.inFront);
