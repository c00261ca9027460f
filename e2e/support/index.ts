export { assertAccessible } from './accessibility';
export { openApp, SIZES } from './openApp';
