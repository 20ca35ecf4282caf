import {act} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

const INITIAL_WINDOW = Dimensions.get('window');

/** Changes the window's `width`, `height` or `fontScale` until the test ends. */
export function setWindowSize(size) {
  return act(async () => Dimensions.set({window: {...INITIAL_WINDOW, ...size}}));
}

afterEach(() => setWindowSize(INITIAL_WINDOW));
