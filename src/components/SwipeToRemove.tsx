import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from './Icon';
import {Text} from './Text';

interface SwipeToRemoveProps {
  /** Without it, the row cannot be swiped. */
  onRemove?: () => void;
  /** Must offer another way to remove the row, because the button is hidden from screen readers and keyboards. */
  children: ReactNode;
}

/** A row that reveals a Remove button when it is swiped to the left. */
export function SwipeToRemove({onRemove, children}: SwipeToRemoveProps) {
  if (!onRemove) return children;
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRemove}
          className="min-w-24 items-center justify-center gap-1 bg-dangerContainer px-4 active:opacity-60">
          <Icon name="trash-can-outline" color="danger" />
          <Text variant="label" color="danger">
            Remove
          </Text>
        </Pressable>
      )}>
      <View className="bg-surface">{children}</View>
    </Swipeable>
  );
}
