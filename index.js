// Defines crypto.getRandomValues, which uuid needs and Hermes lacks. It must be the first import.
import 'react-native-get-random-values';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/app/App';
import {nativeAdapters} from './src/platform/native/nativeAdapters';

function PhoneApp() {
  return createElement(App, {adapters: nativeAdapters});
}

AppRegistry.registerComponent(appName, () => PhoneApp);
