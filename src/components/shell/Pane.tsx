import {useState, type ReactNode} from 'react';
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
  // Above zero for a pane under another view. KeyboardAvoidingView knows only its position within the pane.
  const [offsetY, setOffsetY] = useState(0);
  return (
    <View
      className={className}
      onLayout={event => setOffsetY(event.nativeEvent.layout.y)}
      style={{paddingTop: Math.max(top - offsetY, 0), paddingBottom: bottom, paddingLeft: left, paddingRight: right}}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offsetY} className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
