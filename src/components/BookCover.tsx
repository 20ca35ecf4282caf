import {Text as NativeText, View} from 'react-native';
import {getCoverColors, getCoverInitial} from '#domain/covers';

const ASPECT_RATIO = 1.46;
const FULL_TITLE_MIN_WIDTH = 100;

interface BookCoverProps {
  book: {title: string; author?: string};
  width?: number;
}

/** A generated cover: the title's initial when small, the title and author when large. */
export function BookCover({book: {title, author}, width = 42}: BookCoverProps) {
  const {background, foreground} = getCoverColors(title);
  const isLarge = width >= FULL_TITLE_MIN_WIDTH;
  const spineWidth = Math.max(3, width * 0.05);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-l-sm rounded-r-md"
      style={{
        width,
        height: width * ASPECT_RATIO,
        backgroundColor: background,
        paddingLeft: spineWidth,
        gap: isLarge ? 8 : 0,
      }}>
      <View className="absolute bottom-0 left-0 top-0 bg-navigationBackground opacity-25" style={{width: spineWidth}} />
      <NativeText
        allowFontScaling={false}
        numberOfLines={5}
        className="px-1 text-center font-book"
        style={{color: foreground, fontSize: isLarge ? 14 : width * 0.44}}>
        {isLarge ? title : getCoverInitial(title)}
      </NativeText>
      <View className="h-px" style={{width: width * 0.25, backgroundColor: foreground}} />
      {isLarge && author ? (
        <NativeText
          allowFontScaling={false}
          numberOfLines={2}
          className="px-1 text-center font-medium uppercase"
          style={{color: foreground, fontSize: 9}}>
          {author}
        </NativeText>
      ) : null}
    </View>
  );
}
