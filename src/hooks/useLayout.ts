import {useWindowDimensions} from 'react-native';

const TABLET_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 1000;
/** A phone in landscape is as wide as a tablet but too low for two panes. */
const TABLET_MIN_HEIGHT = 500;
const LARGE_FONT_SCALE = 1.5;

/**
 * `isWide`: rail, list and detail fit side by side. `isPhone`: only one pane fits.
 * `isSingleColumn`: the text is so large for the phone that two columns of it would break words.
 * `isRowStacked`: the same holds for a list row, which on a portrait tablet may be in a pane as narrow as a phone.
 */
export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const isPhone = width < TABLET_MIN_WIDTH || height < TABLET_MIN_HEIGHT;
  const isWide = !isPhone && width >= WIDE_MIN_WIDTH;
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  return {
    isPhone,
    isWide,
    hasLargeText,
    isSingleColumn: width < TABLET_MIN_WIDTH && hasLargeText,
    isRowStacked: !isWide && hasLargeText,
    paddingClass: isPhone ? 'px-4' : 'px-6',
  };
}
