import {AppRegistry, TextInput} from 'react-native';
import {App} from '../../src/App';
import {createBrowserServices} from './createBrowserServices';

// react-native-web has only this method's deprecated name.
Object.assign(TextInput.State, {currentlyFocusedInput: () => TextInput.State.currentlyFocusedField()});

void createBrowserServices().then(services => {
  AppRegistry.registerComponent('Deckle', () => () => <App services={services} />);
  AppRegistry.runApplication('Deckle', {rootTag: document.getElementById('root')});
});
