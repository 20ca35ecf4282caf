import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

/** Pulsing rows in place of content that is loading. */
export function Skeleton({rowCount = 6}: {rowCount?: number}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View role="progressbar" aria-label="Loading" style={animatedStyle}>
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-3 p-4">
          <View className="h-12 w-10 rounded-badge bg-border" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-border" />
            <View className="h-3 w-2/5 rounded-full bg-border" />
          </View>
          <View className="h-4 w-14 rounded-full bg-border" />
        </View>
      ))}
    </Animated.View>
  );
}
