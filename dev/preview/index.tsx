import {AppRegistry, Dimensions, TextInput} from 'react-native';
import {App} from '../../src/App';
import {createBrowserServices} from './createBrowserServices';

// react-native-web has only this method's deprecated name.
Object.assign(TextInput.State, {currentlyFocusedInput: () => TextInput.State.currentlyFocusedField()});

// A browser has no system font scale. The large-text captures set this variable, and it applies from the next resize.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = Number(getComputedStyle(document.body).getPropertyValue('--font-scale') || 1);
});

void createBrowserServices().then(services => {
  AppRegistry.registerComponent('Deckle', () => () => <App services={services} />);
  AppRegistry.runApplication('Deckle', {rootTag: document.getElementById('root')});
});
