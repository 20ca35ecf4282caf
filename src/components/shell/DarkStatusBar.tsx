import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** Makes the status bar readable over a screen that is dark in both themes. */
export function DarkStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
