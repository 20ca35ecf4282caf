import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme/ThemeScope';

/** A D whose left edge is torn like a deckled page, in a 48 × 48 box. */
const MARK_PATH =
  'M9 5h14c11.5 0 19 7.6 19 19s-7.5 19-19 19H9l1.8-3-2.3-3.2 2.2-3.3-2-3 2.1-3.4-2.3-3.1 2.2-3.2-2-3.3 2.1-3.1-2.3-3.2 2.2-3.1ZM19.5 13.5v21H23c6 0 9.6-4 9.6-10.5S29 13.5 23 13.5Z';

export function Logo({size = 44}: {size?: number}) {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-label="Deckle">
      <Path d={MARK_PATH} fill={colors.accent} fillRule="evenodd" />
    </Svg>
  );
}
