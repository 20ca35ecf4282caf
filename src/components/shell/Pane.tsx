import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface PaneProps {
  /** Sizes and colours the pane, which extends under the system bars. */
  className: string;
  children: ReactNode;
}

/** A full-height column whose content stays clear of the system bars and the keyboard. */
export function Pane({className, children}: PaneProps) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      className={className}
      style={{paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right}}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
