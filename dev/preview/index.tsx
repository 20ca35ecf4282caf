import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {createBrowserServices} from './createBrowserServices';

void createBrowserServices().then(services => {
  AppRegistry.registerComponent('Deckle', () => () => <App services={services} />);
  AppRegistry.runApplication('Deckle', {rootTag: document.getElementById('root')});
});
