import {createNativeStackNavigator, type NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {RootStackParamList} from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** A section replaces the screen at once, so that the rail appears to stay in place. */
export const SECTION_OPTIONS: NativeStackNavigationOptions = {animation: 'none', gestureEnabled: false};
