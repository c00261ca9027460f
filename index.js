import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { device } from './src/device';
import { registerBackgroundHandlers } from './src/device/background';
import { createCore } from './src/monitor/core';

// One core serves the screens and the headless task, which can run in the same process.
const core = createCore(device);

const Root = () => <App core={core} />;

registerBackgroundHandlers(core.check);
AppRegistry.registerComponent(appName, () => Root);
