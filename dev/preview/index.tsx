import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {createBrowserServices} from './createBrowserServices';

const services = createBrowserServices();

AppRegistry.registerComponent('Deckle', () => () => <App services={services} />);
AppRegistry.runApplication('Deckle', {rootTag: document.getElementById('root')});
