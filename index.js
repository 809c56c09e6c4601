// Must be first: it defines crypto.getRandomValues, which Hermes lacks and uuid requires.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName, version as appVersion } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices(appVersion);

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
