import {AppRegistry} from 'react-native';

import {App} from '../src/app/App';
import {createBrowserAdapters} from './adapters/createBrowserAdapters';

const adapters = createBrowserAdapters();

AppRegistry.registerComponent('Preview', () => () => <App adapters={adapters} />);

// Phones have their fonts before the first frame, and text measurements depend on them.
Promise.all([...document.fonts].map(font => font.load())).then(() => {
  AppRegistry.runApplication('Preview', {rootTag: document.getElementById('root')});
});
