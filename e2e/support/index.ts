export { assertAccessible } from './accessibility';
export { openApp, SIZES } from './openApp';
export { button, byId, chooseFromMenu, openDemo, refresh, row } from './steps';
