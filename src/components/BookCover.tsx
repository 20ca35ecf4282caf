import {Image, Text as NativeText, StyleSheet, View} from 'react-native';
import {getCoverColors, getCoverInitial, getCoverPath} from '#domain/covers';
import {useAppSelector} from '../hooks/useStore';

const ASPECT_RATIO = 1.46;
const FULL_TITLE_MIN_WIDTH = 100;

const TITLE_PADDING = 8;
const TITLE_FONT_SIZES = {min: 9, max: 14};
/** The average advance of the book font, in ems. */
const CHARACTER_WIDTH = 0.64;

/** Returns the largest size at which no word of `title` breaks in `width`. */
function getTitleFontSize(title: string, width: number): number {
  const maxWordLength = Math.max(...title.split(/[\s-]/).map(word => word.length));
  const fontSize = Math.floor(width / (maxWordLength * CHARACTER_WIDTH));
  return Math.min(Math.max(fontSize, TITLE_FONT_SIZES.min), TITLE_FONT_SIZES.max);
}

interface BookCoverProps {
  book: {title: string; author?: string; coverId?: string | null};
  width?: number;
}

/**
 * A generated cover: the title's initial when small, the title and author when large.
 * An uploaded picture lies over it, so the generated one shows while that loads and when it cannot.
 */
export function BookCover({book: {title, author, coverId}, width = 42}: BookCoverProps) {
  const serverUrl = useAppSelector(state => state.session.serverUrl);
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
        style={{
          color: foreground,
          fontSize: isLarge ? getTitleFontSize(title, width - spineWidth - TITLE_PADDING) : width * 0.44,
        }}>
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
      {coverId ? (
        <Image
          source={{uri: serverUrl + getCoverPath(coverId, isLarge ? 'large' : 'small')}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
