// Polyfills come first: Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/native';

const { services, views } = createNativePlatform();

function Root() {
  return <App services={services} views={views} />;
}

AppRegistry.registerComponent(appName, () => Root);
