/** Sends an event to JavaScript the way a native module does. */
export function emitNativeEvent(name: string, payload: unknown): void {
  require('react-native/Libraries/EventEmitter/RCTDeviceEventEmitter').default.emit(
    name,
    payload,
  );
}

/** NativeEventEmitter insists on these two. */
export const eventSource = {
  addListener(): void {},
  removeListeners(): void {},
};
