import {useWindowDimensions} from 'react-native';

const TABLET_MIN_WIDTH = 700;
const WIDE_MIN_WIDTH = 1000;
/** A phone in landscape is as wide as a tablet but too low for two panes. */
const TABLET_MIN_HEIGHT = 500;

/** `isWide`: rail, list and detail fit side by side. `isPhone`: only one pane fits. */
export function useLayout() {
  const {width, height} = useWindowDimensions();
  const isPhone = width < TABLET_MIN_WIDTH || height < TABLET_MIN_HEIGHT;
  return {isPhone, isWide: !isPhone && width >= WIDE_MIN_WIDTH, paddingClass: isPhone ? 'px-4' : 'px-6'};
}
