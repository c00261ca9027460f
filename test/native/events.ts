/** Sends an event to JavaScript the way a native module does. */
export function emitNativeEvent(name: string, payload: unknown): void {
  require('react-native').DeviceEventEmitter.emit(name, payload);
}

/** NativeEventEmitter insists on these two. */
export const eventSource = {
  addListener(): void {},
  removeListeners(): void {},
};
