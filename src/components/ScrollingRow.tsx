import {Children, useEffect, useRef, useState, type ReactNode} from 'react';
import {Pressable, ScrollView, View, type LayoutRectangle} from 'react-native';
import {Icon} from './Icon';

/** Absorbs the rounding of widths and offsets. */
const END_TOLERANCE = 4;
const PAGE_FRACTION = 0.7;

interface ScrollingRowProps {
  /** The child to keep in view. */
  selectedIndex: number;
  children: ReactNode;
}

/** One row that scrolls sideways. An arrow shows when it overflows, because its edge may fall between two children. */
export function ScrollingRow({selectedIndex, children}: ScrollingRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetXRef = useRef(0);
  const childLayoutsRef = useRef<LayoutRectangle[]>([]);
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);

  useEffect(() => {
    const layout = childLayoutsRef.current[selectedIndex];
    if (!layout || contentWidth <= rowWidth) return;
    scrollViewRef.current?.scrollTo({x: Math.max(layout.x + (layout.width - rowWidth) / 2, 0)});
  }, [selectedIndex, rowWidth, contentWidth]);

  function scrollPage() {
    scrollViewRef.current?.scrollTo({x: isAtEnd ? 0 : offsetXRef.current + rowWidth * PAGE_FRACTION});
  }

  return (
    <View className="flex-row" onLayout={event => setRowWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2"
        scrollEventThrottle={16}
        onContentSizeChange={setContentWidth}
        onScroll={({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) => {
          offsetXRef.current = contentOffset.x;
          setIsAtEnd(contentOffset.x + layoutMeasurement.width >= contentSize.width - END_TOLERANCE);
        }}>
        {Children.map(children, (child, childIndex) => (
          <View onLayout={event => (childLayoutsRef.current[childIndex] = event.nativeEvent.layout)}>{child}</View>
        ))}
      </ScrollView>
      {contentWidth > rowWidth + END_TOLERANCE && (
        <Pressable
          role="button"
          aria-label={isAtEnd ? 'Show the first choices' : 'Show more choices'}
          hitSlop={{right: 16}}
          onPress={scrollPage}
          className="w-7 items-end justify-center active:opacity-70">
          <Icon name={isAtEnd ? 'chevron-left' : 'chevron-right'} size={22} color="textSecondary" />
        </Pressable>
      )}
    </View>
  );
}
