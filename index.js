import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import App from './src/App';
import {nativePlatform} from './src/native';

const NativeApp = () => <App platform={nativePlatform} />;

AppRegistry.registerComponent(appName, () => NativeApp);
